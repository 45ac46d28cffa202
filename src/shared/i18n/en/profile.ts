export const profile = {
  title: 'Profile',
  changePassword: 'Change password',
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
        text: 'It is saved on this device, and goes to an administrator at the next sync.',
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
