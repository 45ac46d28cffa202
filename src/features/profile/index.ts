import {DataDeletionScreen} from './screens/DataDeletionScreen';
import {ProfileScreen} from './screens/ProfileScreen';

export const profileScreens = {Profile: ProfileScreen, DataDeletion: DataDeletionScreen};
