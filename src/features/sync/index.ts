export {SyncBanner} from './components/SyncBanner';

export const syncScreens = {};
