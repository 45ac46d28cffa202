import {LOGINS} from '../support';
import {
  confirmDialog,
  goBack,
  signIn,
  tap,
  tapTab,
  type TourContext,
  type TourStep,
} from './actions';

async function signInWithTemporaryPassword({phone, server}: TourContext) {
  const admin = await server.as('helen');
  const {temporaryPassword} = await admin.call('POST', '/users/joel/password-reset', {});
  await phone.signIn({email: LOGINS.joel.email, password: temporaryPassword});
}

export const NEW_USER_TOUR: TourStep[] = [
  {screen: 'Sign-in', actions: [], expectedText: 'Email'},
  {screen: 'Awaiting access', actions: [signIn('omar')], expectedText: 'Check again'},
  {screen: 'Profile', actions: [tap(/^Profile/)], expectedText: 'Sync status'},
  {screen: 'ChangePassword', actions: [tap('Change password')], expectedText: 'Current password'},
  {
    screen: 'DataDeletion',
    actions: [goBack, tap('Request data deletion')],
    expectedText: 'What stays',
  },
  {
    screen: 'Sign-out dialog',
    actions: [goBack, tap('Sign out')],
    expectedText: 'Sign out of Leadline?',
  },
  {
    screen: 'Required password change',
    actions: [confirmDialog('Sign out'), signInWithTemporaryPassword],
    expectedText: 'Choose your password',
  },
];

export const ADMIN_TOUR: TourStep[] = [
  {screen: 'Home: administrator', actions: [signIn('helen')], expectedText: /last synced/},
  {screen: 'Cards', actions: [tapTab('Cards')], expectedText: 'Priya Nair'},
  {screen: 'CardApplication', actions: [tap(/^Amira Haddad/)], expectedText: /^Helen Okafor/},
  {screen: 'Users', actions: [goBack, tapTab('Users')], expectedText: /^Synced today/},
  {screen: 'AddUser', actions: [tap('Add user')], expectedText: 'Create account'},
  {screen: 'User', actions: [goBack, tap(/^Amira Haddad/)], expectedText: 'Account created'},
  {screen: 'User: role dialog', actions: [tap('Change role')], expectedText: 'Save role'},
  {
    screen: 'EditUser',
    actions: [tap('Cancel'), tap('Edit name and email')],
    expectedText: 'Full name',
  },
  {
    screen: 'DeletionRequests',
    actions: [goBack, goBack, tap(/^Deletion requests/)],
    expectedText: /^Requested /,
  },
  {screen: 'DeletionRequest', actions: [tap(/^Joel Santos/)], expectedText: 'Erase personal data'},
];
