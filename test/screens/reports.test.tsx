import {shiftDate} from '@leadline/domain';
import {screen} from '@testing-library/react-native';
import {formatDate, today} from '../../src/shared/utils';
import {tap} from '../setup/tap';
import {failStorage} from '../support/deviceSpies';
import {aReport, createFirm} from '../support/firm';
import {
  advanceTime,
  confirmDialog,
  fillForm,
  flushPromises,
  pressText,
  setConnected,
  syncPhone,
} from '../support/interactions';
import {setAssignees} from '../support/remoteEdits';
import {launchApp, launchAppAs} from '../support/renderApp';
import {settle} from '../support/store';

const TYPED_VALUES = {
  'Hours worked': '7:20',
  Description: 'Afternoon infill lines',
  'Work summary': 'Infill at KP 26',
};
const SAVED_SUMMARY = aReport().workSummary;

let firm;

beforeEach(async () => {
  firm = await createFirm();
});

const addReport = fields => firm.api.as('amira').put('reports', aReport(fields));

async function listServerReports() {
  await flushPromises();
  return Object.values(firm.api.tables.reports);
}

async function typeNewReport() {
  const phone = await launchAppAs(firm.api, firm.amira);
  await tap('Write report');
  fillForm(TYPED_VALUES);
  return phone;
}

async function openSavedReport(user) {
  const phone = await launchAppAs(firm.api, user);
  await pressText('Draft reports');
  await pressText('All');
  await pressText(SAVED_SUMMARY);
  return phone;
}

/** Waits for the form's write interval, as a real kill gives the app no chance to flush. */
async function killAndRelaunch(phone) {
  await advanceTime(450);
  const storageAtKill = new Map(phone.stored);
  screen.unmount();
  await settle();
  phone.stored = storageAtKill;
  await launchApp(phone);
}

describe('a new report', () => {
  test('is submitted with the picked date and the parsed hours', async () => {
    const phone = await typeNewReport();
    phone.pickedDate = shiftDate(today(), -1);
    await tap(/^Date: /);
    await pressText('Submit');

    expect(await listServerReports()).toMatchObject([
      {status: 'submitted', projectId: 'harbour', date: phone.pickedDate, hours: 7.33},
    ]);
  });

  test('opens on the last project used', async () => {
    const newerProject = {id: 'cable', code: 'MS-020', startDate: '2025-06-01'};
    await firm.api
      .as('tom')
      .put('projects', {...firm.api.tables.projects.harbour, ...newerProject});
    await addReport();
    await openSavedReport(firm.amira);
    await pressText('Save draft');
    await tap('Add report');

    expect(screen.getByLabelText(/^Project: MS-014/)).toBeOnTheScreen();
  });

  test('fills only its blank fields from the previous report', async () => {
    await addReport({status: 'submitted'});
    await typeNewReport();
    fillForm({'Work summary': ''});
    await tap('Start from the report of 1 Mar 2025');

    expect(screen.getByLabelText('Work summary')).toHaveDisplayValue(SAVED_SUMMARY);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(TYPED_VALUES.Description);
  });

  test('gets its typed text back after the app is killed', async () => {
    await killAndRelaunch(await typeNewReport());
    await pressText('Continue report');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(TYPED_VALUES.Description);
  });

  test('stores text that was typed while storage was full once there is space', async () => {
    const phone = await typeNewReport();
    const writeSpy = failStorage(phone, 'setItem');
    await advanceTime(1000);
    writeSpy.mockRestore();
    await advanceTime(2000);

    await killAndRelaunch(phone);

    expect(screen.getByText('Continue report')).toBeOnTheScreen();
  });

  test('saving restored text reports a conflict with an edit made on another device', async () => {
    await addReport();
    const phone = await openSavedReport(firm.amira);
    fillForm(TYPED_VALUES);
    await firm.api.as('amira').put('reports', {id: 'report', workSummary: 'Edited on the tablet'});
    await killAndRelaunch(phone);

    await pressText('Draft reports');
    await pressText('Edited on the tablet');
    await pressText('Save draft');

    expect(screen.getByText('1 change needs attention')).toBeOnTheScreen();
  });

  test('does not restore a date without any text', async () => {
    const phone = await launchAppAs(firm.api, firm.amira);
    await pressText('Write report');
    phone.pickedDate = '2025-03-01';
    await tap(/^Date: /);

    await killAndRelaunch(phone);
    await pressText('Write report');

    expect(screen.getByLabelText(/^Date: /)).toHaveAccessibleName(formatDate(today()), {
      exact: false,
    });
  });

  test('returns to the editor with the reason when the server refuses it', async () => {
    const phone = await typeNewReport();
    await setConnected(phone, false);
    await pressText('Submit');
    await setAssignees(firm.api, []);
    await setConnected(phone, true);
    await pressText('1 change needs attention');
    await pressText('Open and fix');

    expect(screen.getByText('You are not assigned to this project.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(TYPED_VALUES.Description);
  });

  test('restores nothing after its text was typed and erased', async () => {
    await typeNewReport();
    fillForm({'Hours worked': '', Description: '', 'Work summary': ''});
    await tap('Back');
    await flushPromises();
    await pressText('Write report');

    expect(screen.queryByText(/What you typed earlier/)).toBeNull();
  });
});

describe('a second report for the day', () => {
  test('is merged into the draft of that day', async () => {
    await addReport({date: today(), description: 'Morning lines'});
    await launchAppAs(firm.api, firm.amira);
    await pressText('Draft reports');
    await tap('Add report');
    fillForm(TYPED_VALUES);
    await pressText('Submit');
    await pressText('Open it');
    await screen.findByText(/You already had a report of 8 h/);
    await pressText('Submit');

    expect(await listServerReports()).toMatchObject([
      {id: 'report', status: 'submitted', description: 'Morning lines\n\nAfternoon infill lines'},
    ]);
  });

  test('opens the submitted report and keeps the typed text behind it', async () => {
    await addReport({date: today(), status: 'submitted'});
    await typeNewReport();
    await pressText('Open that report');
    expect(screen.getByText(SAVED_SUMMARY)).toBeOnTheScreen();

    await tap('Back');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(TYPED_VALUES.Description);
  });
});

describe('a draft', () => {
  test('is deleted after confirmation', async () => {
    await addReport();
    await openSavedReport(firm.amira);
    await tap('Delete draft');
    await confirmDialog('Delete draft');
    await screen.findByText('No reports yet');

    expect(await listServerReports()).toEqual([]);
  });

  test('keeps unsaved text readable when another device submits it', async () => {
    await addReport();
    const phone = await openSavedReport(firm.amira);
    fillForm(TYPED_VALUES);
    await addReport({status: 'submitted'});
    await syncPhone(phone);

    expect(await screen.findByText(TYPED_VALUES.Description)).toBeOnTheScreen();
  });

  test('is saved as a new report when another device deletes it during an edit', async () => {
    await addReport();
    const phone = await openSavedReport(firm.amira);
    fillForm(TYPED_VALUES);
    await firm.api.as('amira').delete('reports', 'report');
    await syncPhone(phone);
    await pressText('Save draft');

    expect(await listServerReports()).toMatchObject([{description: TYPED_VALUES.Description}]);
  });

  test('can be submitted after its project is completed', async () => {
    await addReport();
    await firm.api.as('tom').put('projects', {id: 'harbour', status: 'completed'});
    await openSavedReport(firm.amira);
    await pressText('Submit');

    expect(await listServerReports()).toMatchObject([{status: 'submitted'}]);
  });
});

describe('a submitted report', () => {
  test('is read-only for its author', async () => {
    await addReport({status: 'submitted'});
    await openSavedReport(firm.amira);

    expect(screen.getByText(/A submitted report is read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Description')).toBeNull();
  });

  test('is reopened by a manager', async () => {
    await addReport({status: 'submitted'});
    await openSavedReport(firm.tom);
    await pressText('Reopen');
    await pressText('Reopen report');
    await screen.findByText('Report reopened');

    expect(await listServerReports()).toMatchObject([{status: 'reopened'}]);
  });

  test('is marked when it arrived after its project closed', async () => {
    await firm.api.as('tom').put('projects', {id: 'harbour', status: 'completed'});
    await addReport({status: 'submitted', projectVersion: 1});
    await openSavedReport(firm.tom);

    expect(screen.getByText(/saved before the device knew/)).toBeOnTheScreen();
  });
});
