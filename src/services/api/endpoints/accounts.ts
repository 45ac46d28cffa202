import type {Account, Activity, PasswordChange, Role} from '@leadline/domain';
import type {Send} from '../request';

interface NewAccount {
  id: string;
  name: string;
  email: string;
  role: Role;
}

/** Account actions that need a connection, and so bypass the outbox. */
export const createAccountEndpoints = (send: Send) => ({
  logOut: () => send<void>({method: 'POST', path: '/auth/logout', body: {}}),

  changePassword: (body: PasswordChange) =>
    send<void>({method: 'POST', path: '/auth/password', body}),

  createAccount: (body: NewAccount) =>
    send<Account>({method: 'PUT', path: `/users/${body.id}`, body}),

  resetPassword: (userId: string) =>
    send<{temporaryPassword: string}>({
      method: 'POST',
      path: `/users/${userId}/password-reset`,
      body: {},
    }),

  activity: () => send<Activity>({method: 'GET', path: '/activity'}),
});
