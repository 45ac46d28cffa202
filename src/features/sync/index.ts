export {SyncBannerProvider} from './components/SyncBannerProvider';

export const syncScreens = {};
