import {Platform} from 'react-native';

// Babel writes the setting into the bundle, and refuses to make a release without it.
declare const process: {env: {LEADLINE_SERVER_URL?: string}};

// 10.0.2.2 is the Android emulator's name for the computer that runs it.
const DEV_SERVER = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export const serverUrl = process.env.LEADLINE_SERVER_URL?.trim().replace(/\/+$/, '') || DEV_SERVER;
