import {NoticeScreen} from './screens/NoticeScreen';
import {SyncScreen} from './screens/SyncScreen';

export {SyncBannerProvider} from './components/SyncBannerProvider';
export {SyncStatusRow} from './components/SyncStatusRow';

export const syncScreens = {Sync: SyncScreen, SyncNotice: NoticeScreen};
