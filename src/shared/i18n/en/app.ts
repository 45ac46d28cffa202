export const app = {
  tabs: {
    Home: 'Home',
    Projects: 'Projects',
    Expenses: 'Expenses',
    Timesheets: 'Timesheets',
    Cards: 'Cards',
    Users: 'Users',
    Profile: 'Profile',
  },
  roles: {
    engineer: 'Field engineer',
    manager: 'Project manager',
    admin: 'Administrator',
    none: 'Awaiting access',
  },
  unreadable: {
    title: 'Your saved work could not be read',
    text: 'Nothing has been changed or deleted. Try again, and restart the device if it keeps happening.',
  },
  unavailable: {
    title: 'Not available',
    heading: 'This is no longer here for you',
    text: 'It may have been deleted, or your role or projects may have changed.',
  },
  failure: {
    title: 'That did not work',
    offline: 'This needs a connection to the server. Try again when you have signal.',
    storage: 'This device could not store it. Free some space and try again; nothing here is lost.',
    unexpected: 'Something went wrong. Try again.',
  },
  delivery: {
    waiting: 'Waiting to send',
    blocked: 'Waiting for another change to be fixed',
    refused: 'Not sent: needs attention',
    refusedTitle: 'The server refused your last change',
    review: 'Open sync',
  },
  oldProjects: {
    loading: 'Loading the records of older projects…',
    missing_one: 'Records of 1 project that closed over 90 days ago are not included.',
    missing_other: 'Records of {{count}} projects that closed over 90 days ago are not included.',
    load: 'Load them',
  },
  amount: {
    reading: 'Counts as {{amount}}',
  },
  hours: {
    hint: 'For example 7.5 or 7:30',
    reading: 'Counts as {{hours}} h',
  },
  unknownPerson: 'Unknown person',
} as const;
