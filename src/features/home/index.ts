import {HomeScreen} from './screens/HomeScreen';

export const homeScreens = {Home: HomeScreen};
