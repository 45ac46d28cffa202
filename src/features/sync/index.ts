import {NoticeScreen} from './screens/NoticeScreen';
import {SyncScreen} from './screens/SyncScreen';

export {SyncBannerProvider} from './components/SyncBannerProvider';

export const syncScreens = {Sync: SyncScreen, SyncNotice: NoticeScreen};
