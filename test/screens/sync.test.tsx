import {screen} from '@testing-library/react-native';
import {HIDE_DELAY_MS, SHOW_DELAY_MS} from '../../src/features/sync/hooks/useBannerStatus';
import * as syncRows from '../../src/features/sync/syncRows';
import {createFakePhone, fakeJpeg, fakePng} from '../fakeDevice';
import {anExpense, aReport, aTimesheet, createFirm} from '../support/firm';
import {
  advanceTime,
  confirmDialog,
  fillForm,
  pressText,
  setConnected,
  syncPhone,
} from '../support/interactions';
import {launchApp} from '../support/renderApp';
import {signedInStore} from '../support/store';

let firm;
let phone;

beforeEach(async () => {
  firm = await createFirm();
  phone = createFakePhone(firm.api);
});

afterEach(() => jest.restoreAllMocks());

/** Runs `saveChanges` on the user's workspace without screens, and leaves the phone offline. */
async function queueOffline(user, saveChanges) {
  const {launcher, workspace} = await signedInStore(phone, user);
  phone.setConnected(false);
  await saveChanges(workspace);
  await launcher.stop();
}

const queueReport = (fields = {}) =>
  queueOffline(firm.amira, workspace => workspace.save('reports', aReport(fields)));

const queueExpenseWithPhoto = () =>
  queueOffline(firm.amira, async workspace => {
    const key = await workspace.keepFile(phone.addTemporary(fakeJpeg('receipt')), 'jpg');
    await workspace.save('expenses', anExpense({receiptKeys: [key]}));
  });

const setAssignees = (assigneeIds: string[]) =>
  firm.api.as('tom').put('projects', {id: 'harbour', assigneeIds});

async function launchOnline() {
  phone.setConnected(true);
  await launchApp(phone);
}

async function openAttentionList() {
  await launchOnline();
  await pressText('1 change needs attention');
}

function fillStorage() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(phone.device.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
}

function stallUploads(fraction: number) {
  phone.device.transfers.upload = ({onProgress}) => new Promise(() => onProgress(fraction));
}

describe('the banner', () => {
  test('stays hidden while a send is shorter than the delay', async () => {
    await queueExpenseWithPhoto();
    stallUploads(0.4);
    await launchOnline();
    await advanceTime(SHOW_DELAY_MS - 1);
    expect(screen.queryByText(/^Sending/)).toBeNull();
  });

  test('shows the upload progress of a slow send', async () => {
    await queueExpenseWithPhoto();
    stallUploads(0.4);
    await launchOnline();
    await advanceTime(SHOW_DELAY_MS);
    expect(screen.getByText('Sending 1 change…')).toBeOnTheScreen();
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  test('confirms the sync after a reconnect, then hides', async () => {
    await queueReport();
    await launchApp(phone);
    await setConnected(phone, true);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    await advanceTime(HIDE_DELAY_MS);
    expect(screen.queryByText('Everything is synced')).toBeNull();
  });

  test('counts the records of an unfinished first sync', async () => {
    firm = await createFirm({pageSize: 2});
    phone = createFakePhone(firm.api);
    const {fetch} = phone.device.network;
    phone.device.network.fetch = async (url, init) => {
      const response = await fetch(url, init);
      if (url.includes('/batch')) {
        firm.api.fail('silence');
      }
      return response;
    };
    await launchApp(phone);
    fillForm({Email: firm.amira.email, Password: firm.amira.password});
    await pressText('Sign in');
    await advanceTime(SHOW_DELAY_MS);
    // The first pages hold two users, the project and its status change.
    expect(screen.getByText('Loading your records – 4 so far')).toBeOnTheScreen();
  });

  test('reports full storage', async () => {
    await queueReport();
    await launchApp(phone);
    fillStorage();
    await setConnected(phone, true);
    expect(screen.getByText('Sync paused – free some space on this device')).toBeOnTheScreen();
  });
});

test('full storage is reported when an unreachable server returns', async () => {
  await queueReport();
  firm.api.fail('no_connection');
  await launchOnline();
  fillStorage();
  firm.api.heal();

  await advanceTime(1000);

  expect(screen.getByText(/^Sync paused/)).toBeOnTheScreen();
});

describe('waiting changes', () => {
  beforeEach(async () => {
    await queueExpenseWithPhoto();
    firm.api.fail('no_connection');
    await launchOnline();
    await pressText('Offline – 1 change pending');
  });

  test('are listed with their upload progress', () => {
    expect(screen.getByText('Expense, EUR 12.50')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 photo sent')).toBeOnTheScreen();
  });

  test('are sent by Sync now', async () => {
    firm.api.heal();
    await pressText('Sync now');
    expect(firm.api.tables.expenses.expense).toMatchObject({amount: 12.5});
  });
});

describe('a refused change', () => {
  beforeEach(async () => {
    await queueExpenseWithPhoto();
    await setAssignees([]);
    await openAttentionList();
  });

  test('opens with its reason from Open and fix', async () => {
    await pressText('Open and fix');
    expect(screen.getByDisplayValue('Launch to the anchorage')).toBeOnTheScreen();
    expect(screen.getByText('You are not assigned to this project.')).toBeOnTheScreen();
  });

  test('names a project that the user can no longer see', () => {
    expect(screen.getByText('New · MS-014 · 1 Mar 2025')).toBeOnTheScreen();
  });

  test('is sent by Retry once its cause is removed', async () => {
    await setAssignees(['amira']);
    await pressText('Retry');
    expect(firm.api.tables.expenses.expense).toMatchObject({amount: 12.5});
  });

  test('is discarded after a confirmation that names its photos', async () => {
    await pressText('Discard');
    expect(screen.getByText(/^Expense, EUR 12.50 · .* · 1 photo$/)).toBeOnTheScreen();
    await confirmDialog('Discard change');
    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });
});

test('Retry all sends every refused change', async () => {
  await queueOffline(firm.amira, async workspace => {
    await workspace.save('reports', aReport());
    await workspace.save('expenses', anExpense());
  });
  await setAssignees([]);
  await launchOnline();
  await pressText('2 changes need attention');
  await setAssignees(['amira']);

  await pressText('Retry all 2');

  expect(firm.api.tables).toMatchObject({reports: {report: {}}, expenses: {expense: {}}});
});

test('cancelling a card application that the server refused discards it', async () => {
  const card = {id: 'card', type: 'credit', requestedLimit: 500, justification: 'Port fees'};
  await queueOffline(firm.amira, workspace =>
    workspace.save('card-applications', {...card, projectId: 'harbour'}),
  );
  await setAssignees([]);
  await openAttentionList();
  await pressText('Open and fix');

  await pressText('Cancel application');
  await confirmDialog('Cancel application');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('a report waits until its project’s taken code is changed', async () => {
  const project = {code: 'MS-020', name: 'Berth survey', client: 'DP', startDate: '2025-01-01'};
  await queueOffline(firm.tom, async workspace => {
    await workspace.save('projects', {...project, id: 'berth'});
    await workspace.save('reports', aReport({projectId: 'berth'}));
  });
  await firm.api.as('priya').put('projects', {...project, id: 'other'});
  await openAttentionList();
  expect(screen.getByText('Waits until you fix: Project MS-020')).toBeOnTheScreen();

  await pressText('Choose a new code');
  fillForm({'New code': 'MS-021'});
  await confirmDialog('Save code');
  expect(firm.api.tables.projects.berth.code).toBe('MS-021');
  expect(firm.api.tables.reports.report.projectId).toBe('berth');
});

describe('a conflict notice', () => {
  async function openReportNotice(keptFields = {}) {
    await queueReport({description: 'Written on the phone'});
    const keptReport = aReport({id: 'kept', description: 'Written on the tablet', ...keptFields});
    await firm.api.as('amira').put('reports', keptReport);
    await openAttentionList();
    await pressText('Daily report, 1 Mar 2025');
  }

  test('reapplies the losing text to the kept report', async () => {
    await openReportNotice();
    await pressText('Use my version');
    await confirmDialog('Replace');
    expect(Object.values(firm.api.tables.reports)).toMatchObject([
      {id: 'kept', description: 'Written on the phone'},
    ]);
  });

  test('only offers copying when the kept report is submitted', async () => {
    await openReportNotice({status: 'submitted'});
    expect(screen.getByText('Written on the phone')).toHaveProp('selectable', true);
    expect(screen.queryByText(/^(Use my version|Keep both texts)$/)).toBeNull();
  });

  test('asks before Dismiss deletes the only copy of a text', async () => {
    await openReportNotice();
    await pressText('Dismiss');
    expect(screen.getByText('Dismiss and delete your version?')).toBeOnTheScreen();
  });

  test('offers Save as new once the kept report has another date', async () => {
    await openReportNotice();
    await firm.api.as('amira').put('reports', {id: 'kept', date: '2025-02-28'});
    await syncPhone(phone);

    await pressText('Save as new');

    expect(Object.values(firm.api.tables.reports)).toMatchObject([
      {date: '2025-02-28', description: 'Written on the tablet'},
      {date: '2025-03-01', description: 'Written on the phone'},
    ]);
  });

  test('asks before Dismiss deletes a replaced text', async () => {
    const {updatedAt} = await firm.api.as('amira').put('reports', aReport());
    await queueReport({hours: 9});
    await firm.api.as('amira').put('reports', {id: 'report', hours: 6, updatedAt});
    await advanceTime(1000);
    await openAttentionList();
    await pressText('Daily report, 1 Mar 2025');

    await pressText('Dismiss');

    expect(screen.getByText('Dismiss the replaced version?')).toBeOnTheScreen();
  });

  test('opens the receipts of the losing version', async () => {
    await firm.api.as('amira').put('expenses', anExpense());
    await queueExpenseWithPhoto();
    await firm.api.as('amira').delete('expenses', 'expense');
    await openAttentionList();
    await pressText('Expense, EUR 12.50');

    await pressText('View the receipts');

    const {uri} = screen.getByLabelText('Receipt 1 of 1').props.source;
    expect(phone.bytesAt(uri)).toEqual(fakeJpeg('receipt'));
  });

  test('hides a colleague’s expense from a former manager', async () => {
    await firm.api.as('amira').put('expenses', anExpense({status: 'submitted'}));
    const approval = {id: 'expense', status: 'approved'};
    await queueOffline(firm.tom, workspace => workspace.save('expenses', approval));
    await firm.api
      .as('priya')
      .put('expenses', {id: 'expense', status: 'rejected', rejectReason: 'Personal'});
    await openAttentionList();
    await firm.api.as('helen').put('users', {id: 'tom', role: 'engineer'});
    await syncPhone(phone);

    await pressText('Expense, EUR 12.50');

    expect(screen.getByText(/details are no longer shown/)).toBeOnTheScreen();
    expect(screen.queryByText('Launch to the anchorage')).toBeNull();
  });

  test('asks before Dismiss deletes a signed copy', async () => {
    const {contentHash} = await firm.api.as('amira').put('timesheets', aTimesheet());
    await queueOffline(firm.amira, async workspace => {
      const imageKey = await workspace.keepFile(phone.addTemporary(fakePng('signature')), 'png');
      const signature = {id: 'signature', role: 'prepared_by', signerName: 'Amira Haddad'};
      await workspace.save('signatures', {
        ...signature,
        timesheetId: 'sheet',
        contentHash,
        imageKey,
      });
    });
    await firm.api.as('tom').put('timesheets', {id: 'sheet', workSummary: 'Edited ashore'});
    await openAttentionList();
    await pressText('Preparer’s signature');
    await pressText('Dismiss');
    expect(screen.getByText('Dismiss and delete the signed copy?')).toBeOnTheScreen();
  });
});

test('a record that a restored server lacks can be sent again', async () => {
  const backup = firm.api.snapshot();
  await firm.api.as('amira').put('reports', aReport());
  const {launcher} = await signedInStore(phone, firm.amira);
  await launcher.stop();
  firm.api.restore(backup);
  await launchApp(phone);
  fillForm({Email: firm.amira.email, Password: firm.amira.password});
  await pressText('Sign in');

  await pressText('1 change needs attention');
  await pressText('Send it again');
  expect(firm.api.tables.reports.report).toMatchObject({hours: 8});
});

test('a restart from the crash screen keeps queued work', async () => {
  await queueReport();
  await launchApp(phone);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(syncRows, 'buildSyncRows').mockImplementation(() => {
    throw new Error('Render error');
  });
  await pressText('Offline – 1 change pending');

  await pressText('Restart');
  expect(screen.getByText('Offline – 1 change pending')).toBeOnTheScreen();
});
