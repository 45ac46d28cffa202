import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/device';

// This names the database file. Under another name, the app would not find its unsent work.
export const storage: KeyValueStorage = createAsyncStorage('leadline');
