import {ChangePasswordScreen} from './screens/ChangePasswordScreen';

export {SignOutButton} from './components/SignOutButton';
export {AwaitingAccessScreen} from './screens/AwaitingAccessScreen';
export {RequiredPasswordChangeScreen} from './screens/RequiredPasswordChangeScreen';
export {SignInScreen} from './screens/SignInScreen';

export const authScreens = {ChangePassword: ChangePasswordScreen};
