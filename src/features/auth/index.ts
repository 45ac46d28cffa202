export {AccessGate} from './components/AccessGate';
export {SignInScreen} from './screens/SignInScreen';

export const authScreens = {};
