import {screen} from '@testing-library/react-native';
import {HIDE_DELAY_MS, SHOW_DELAY_MS} from '../../src/features/sync/hooks/useBannerStatus';
import * as syncRows from '../../src/features/sync/syncRows';
import {anExpense, aReport} from '../support/firm';
import {
  advanceTime,
  confirmDialog,
  fillForm,
  pressText,
  setConnected,
  submitCredentials,
} from '../support/interactions';
import {setAssignees} from '../support/remoteEdits';
import {launchApp} from '../support/renderApp';
import {signedInStore} from '../support/store';
import {
  fillStorage,
  firm,
  launchOnline,
  openAttentionList,
  phone,
  queueExpenseWithPhoto,
  queueOffline,
  queueReport,
  resetFixture,
  stallUploads,
} from './sync.support';
// These tests run from this file, because each test file takes seconds to load the app.
import './sync.conflicts';

beforeEach(() => resetFixture());

afterEach(() => jest.restoreAllMocks());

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
    await resetFixture({pageSize: 2});
    const {fetch} = phone.device.network;
    phone.device.network.fetch = async (url, init) => {
      const response = await fetch(url, init);
      if (url.includes('/batch')) {
        // Only a response that was slow is stored before the next one is requested.
        jest.setSystemTime(Date.now() + 2000);
        firm.api.fail('silence');
      }
      return response;
    };
    await launchApp(phone);
    await submitCredentials(firm.amira);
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
    await setAssignees(firm.api, []);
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
    await setAssignees(firm.api, ['amira']);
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
  await setAssignees(firm.api, []);
  await launchOnline();
  await pressText('2 changes need attention');
  await setAssignees(firm.api, ['amira']);

  await pressText('Retry all 2');

  expect(firm.api.tables).toMatchObject({reports: {report: {}}, expenses: {expense: {}}});
});

test('cancelling a card application that the server refused discards it', async () => {
  const card = {id: 'card', type: 'credit', requestedLimit: 500, justification: 'Port fees'};
  await queueOffline(firm.amira, workspace =>
    workspace.save('card-applications', {...card, projectId: 'harbour'}),
  );
  await setAssignees(firm.api, []);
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

test('a record that a restored server lacks can be sent again', async () => {
  const backup = firm.api.snapshot();
  await firm.api.as('amira').put('reports', aReport());
  const {launcher} = await signedInStore(phone, firm.amira);
  await launcher.stop();
  firm.api.restore(backup);
  await launchApp(phone);
  await submitCredentials(firm.amira);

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
