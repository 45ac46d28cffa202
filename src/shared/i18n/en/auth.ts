export const auth = {
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
  reasons: {deactivated: 'Your account was deactivated.', ended: 'Sign in again to continue.'},
} as const;
