export const auth = {
  tagline: 'Reports, expenses and timesheets, at\u00a0sea\u00a0or\u00a0ashore',
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
  help: 'No account yet, or forgotten your password?\nAsk your administrator.',
  offline:
    'The server cannot be reached. Signing in needs a connection; after that you can work offline.',
  reasons: {
    deactivated: {
      title: 'Your account was deactivated',
      text: 'That is why you were signed out. If it is a mistake, ask an administrator. Any unsent work is kept on this device.',
    },
    erased: {
      title: 'Your data was deleted',
      text: 'An administrator completed your request. Your account is closed, and your data has been removed from this device.',
    },
    ended: {
      title: 'You were signed out',
      text: 'This happens after a password change, a server restore or 90 days without syncing. Any unsent work is kept on this device.',
    },
  },
  change: {
    title: 'Change password',
    intro: 'This device stays signed in. Your other devices are signed out.',
    current: 'Current password',
    new: 'New password',
    hint: 'At least 12 characters. A few unrelated words work well.',
    confirmation: 'Repeat new password',
    mismatch: 'This differs from the new password above.',
    save: 'Save password',
    needsConnection: 'Changing your password needs a connection.',
    offline:
      'The server did not answer. Try again when you have signal. If your old password is refused then, the new one was saved.',
    done: 'Password changed',
  },
  required: {
    title: 'Choose your password',
    intro: 'The password you were given is temporary. Replace it with one that only you know.',
    temporary: 'Temporary password',
    awaitingSync: 'Leadline opens as soon as the server can be reached again.',
  },
  awaiting: {
    title: 'Awaiting access',
    text: 'An administrator needs to give you a role. Leadline opens by itself once they have.',
    check: 'Check again',
    noRole: 'No role yet',
    needsConnection: 'Checking needs a connection',
    profile: 'Profile',
    profileHint: 'Your password and your data',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out of Leadline?',
    online: 'You will need your password and a connection to sign in again.',
    offline: 'You are offline, and cannot sign in again until you have a connection.',
    pending_one: '1 change has not been sent',
    pending_other: '{{count}} changes have not been sent',
    pendingText:
      'Unsent work stays on this device, hidden from anyone else. It is sent only when you sign in here again.',
    confirm: 'Sign out',
    confirmPending: 'Sign out anyway',
  },
} as const;
