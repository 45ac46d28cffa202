export const profile = {
  title: 'Profile',
  changePassword: 'Change password',
  sync: {
    title: 'Sync status',
    lastSynced: 'Last synced {{time}}',
    neverSynced: 'Not synced yet',
    pending_one: '1 change not sent yet',
    pending_other: '{{count}} changes not sent yet',
    errors_one: '1 change to check',
    errors_other: '{{count}} changes to check',
  },
  deletion: {
    request: 'Request data deletion',
    title: 'Data deletion',
    intro:
      'You can have your personal data deleted. An administrator completes the request, and you can work as usual until then.',
    submit: 'Request deletion',
    confirmTitle: 'Ask for your data to be deleted?',
    confirmMessage:
      'You cannot withdraw the request. Once an administrator completes it, you are signed out for good.',
    confirm: 'Send request',
    states: {
      pending: {
        title: 'Request not sent yet',
        text: 'It is saved on this phone, and goes to an administrator at the next sync.',
      },
      open: {
        title: 'Waiting for an administrator',
        text: 'You asked on {{date}}. You can work as usual until they complete it.',
      },
      done: {
        title: 'Deletion confirmed',
        text: 'Your data is deleted and you are signed out at the next sync.',
      },
    },
  },
} as const;
