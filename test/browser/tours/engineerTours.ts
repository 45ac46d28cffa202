import {
  drawSignature,
  fillField,
  goBack,
  goOffline,
  goOnline,
  signIn,
  tap,
  tapTab,
  type TourContext,
  type TourStep,
} from './actions';

export const ENGINEER_TOUR: TourStep[] = [
  {screen: 'Home: engineer', actions: [signIn('amira')], expectedText: 'No report yet today'},
  {screen: 'Reports', actions: [tap(/^Draft reports/)], expectedText: 'My drafts'},
  {
    screen: 'Report: field errors',
    actions: [tap('Add report'), tap('Submit')],
    expectedText: /at least 10 characters/,
  },
  {
    screen: 'CardApplicationEditor',
    actions: [goBack, goBack, tap(/^Open card applications/), tap('Add card application')],
    expectedText: 'Requested limit',
  },
  {
    screen: 'Expenses: engineer',
    actions: [goBack, goBack, tapTab('Expenses')],
    expectedText: 'Total AED',
  },
  {screen: 'Expense: editor', actions: [tap(/^Hotel, two nights/)], expectedText: 'Resubmit'},
  {
    screen: 'Expense: camera',
    actions: [tap('Add receipt')],
    expectedText: 'Photograph the receipt',
  },
  {
    screen: 'Timesheet: period',
    actions: [tap('Close'), goBack, tapTab('Timesheets'), tap('Add timesheet')],
    expectedText: 'First day',
  },
];

/** Makes the server refuse the customer's signature that is pending on the offline phone. */
async function editApprovedTimesheet({server}: TourContext) {
  const manager = await server.as('tom');
  const sheet = (await manager.list('timesheets')).find(({status}) => status === 'approved')!;
  const clearsSignatureIds = (await manager.list('signatures'))
    .filter(signature => signature.timesheetId === sheet.id)
    .map(signature => signature.id);
  await manager.put('timesheets', {...sheet, clientReference: 'PO 45001900', clearsSignatureIds});
}

export const SIGNING_TOUR: TourStep[] = [
  {
    screen: 'Timesheet: signatures',
    actions: [signIn('amira'), tap(/hand it to the customer/)],
    expectedText: 'Hand to customer',
  },
  {screen: 'TimesheetEntries', actions: [tap(/^Read entries/)], expectedText: 'Work summary'},
  {
    screen: 'TimesheetEditor: entries',
    actions: [goBack, tap('Edit timesheet')],
    expectedText: 'Edit timesheet',
  },
  {screen: 'TimesheetEditor: entry', actions: [tap(/Amira Haddad · /)], expectedText: 'Edit entry'},
  {
    screen: 'TimesheetPdf',
    actions: [goBack, goBack, tap(/^Preview PDF/)],
    expectedText: 'PDF preview',
  },
  {
    screen: 'TimesheetSigning: customer',
    actions: [goBack, goOffline, tap('Hand to customer')],
    expectedText: 'Read before signing',
  },
  {
    screen: 'TimesheetSigning: pad',
    actions: [tap('Continue to sign')],
    expectedText: 'Customer signature',
  },
  {
    screen: 'TimesheetSigning: signed',
    actions: [fillField('Full name', 'Chen Wei'), drawSignature, tap('Accept')],
    expectedText: /^Thank you/,
  },
  {
    screen: 'Sync: offline',
    actions: [tap('Staff: continue'), tap('I have the device back'), tap(/^Offline/)],
    expectedText: 'Customer’s signature',
  },
  {
    screen: 'SyncNotice',
    actions: [editApprovedTimesheet, goOnline, tap(/not applied/)],
    expectedText: 'Review change',
  },
  {screen: 'SignedCopy', actions: [tap(/^View the signed copy/)], expectedText: 'Signed copy'},
];
