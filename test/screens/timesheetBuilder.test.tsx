import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {tap} from '../setup/tap';
import {readStoredText} from '../support/deviceSpies';
import {aReport} from '../support/firm';
import {
  confirmDialog,
  fillForm,
  flushPromises,
  setConnected,
  syncPhone,
} from '../support/interactions';
import {launchApp} from '../support/renderApp';
import {openList, openTimesheet, seedTimesheet, signTimesheet} from './timesheets.support';

const WORK_SUMMARY = 'Work summary (optional)';

async function openEditor(firm) {
  const phone = await openTimesheet(firm);
  await tap('Edit');
  return phone;
}

async function saveTimesheet() {
  await tap('Save and continue');
  await screen.findByText('Read entries');
  await flushPromises();
}

test('the list finds a timesheet by its printed reference, in any letter case', async () => {
  const firm = await seedTimesheet(0);
  await firm.api.as('amira').put('timesheets', {...firm.api.tables.timesheets.sheet, id: 'b7f3a'});
  await openList(firm);

  fillForm({'Search by reference or client': ' ms-014-20250301-7f3a '});

  expect(screen.getAllByText(/^MS-014-20250301/)).toHaveLength(1);
  expect(screen.getByText(/^MS-014-20250301-7F3A/)).toBeOnTheScreen();
});

test('a new timesheet defaults to a completed project when none is open', async () => {
  const firm = await seedTimesheet(0);
  await firm.api.as('tom').put('projects', {id: 'harbour', status: 'completed'});
  await openList(firm);

  await tap('Add timesheet');
  await tap('Continue to entries');

  expect(screen.getByText('MS-014 · 8 Mar – 7 Apr 2025 · 0 h')).toBeOnTheScreen();
});

test('leaving a new timesheet with edits on both steps asks once', async () => {
  await openList(await seedTimesheet(0));
  await tap('Add timesheet');
  await tap('Continue to entries');
  await tap('Change period');
  fillForm({'Client reference (optional)': 'PO 1'});
  await flushPromises();

  await tap('Back');
  await confirmDialog('Discard');

  expect(screen.queryByText('New timesheet', {includeHiddenElements: true})).toBeNull();
});

test('a period of 32 days is refused at its field', async () => {
  const phone = await openEditor(await seedTimesheet(0));
  await tap('Change period');

  phone.pickedDate = '2025-04-01';
  await tap(/^Last day/);
  await tap('Continue to entries');

  expect(screen.getByRole('alert')).toHaveTextContent('A period covers at most 31 days.');
});

test('entries of 7,1 and 8:12 hours total exactly 15.3', async () => {
  const firm = await seedTimesheet(0);
  await openEditor(firm);

  await tap(/Ran lines/);
  fillForm({Hours: '7,1'});
  await tap('Done');
  await tap('Add entry');
  fillForm({Hours: '8:12'});
  await tap('Done');
  await saveTimesheet();

  expect(screen.getByText('15.3')).toBeOnTheScreen();
  expect(firm.api.tables.timesheets.sheet.totalHours).toBe(15.3);
});

test('a double tap on an entry’s Done cannot reach the Save button beneath it', async () => {
  await openEditor(await seedTimesheet(0));
  await screen.findByRole('button', {name: 'Save and continue', disabled: false});

  await tap(/Ran lines/);
  await tap('Done');

  expect(screen.getByText('Save and continue')).toBeDisabled();
});

test('an entry that takes one person’s day over 24 hours is refused at its field', async () => {
  const phone = await openEditor(await seedTimesheet(0));

  await tap('Add entry');
  phone.pickedDate = '2025-03-01';
  await tap(/^Date/);
  fillForm({Hours: '16.5'});
  await tap('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/come to more than 24 hours/);
});

test('a draft takes in a report submitted since and keeps the user’s edit', async () => {
  const firm = await seedTimesheet(0);
  const phone = await openEditor(firm);
  await tap(/Ran lines/);
  fireEvent.press(screen.getByRole('radio', {name: 'Travel'}));
  await tap('Done');

  await firm.api
    .as('joel')
    .put('reports', aReport({id: 'late', date: '2025-03-02', status: 'submitted'}));
  await syncPhone(phone);
  await tap('Add the report of Joel Santos, Sun 2 Mar');
  await saveTimesheet();

  expect(firm.api.tables.timesheets.sheet.entries).toMatchObject([
    {reportId: 'report', kind: 'travel'},
    {reportId: 'late', personName: 'Joel Santos'},
  ]);
});

test('adding a report that takes a day over 24 hours names the person and the day', async () => {
  const firm = await seedTimesheet(0);
  const entries = [{date: '2025-03-01', hours: 20}];
  await firm.api.as('amira').put('timesheets', {id: 'sheet', entries});
  await openEditor(firm);

  await tap(/^Add the report of Amira/);

  expect(screen.getByText('Amira Haddad: 1 Mar 2025')).toBeOnTheScreen();
});

test('the builder names the days and reports that it does not bill', async () => {
  const firm = await seedTimesheet(0);
  await firm.api.as('amira').put('reports', aReport({id: 'draft', date: '2025-03-04'}));

  await openEditor(firm);

  expect(screen.getByText('Amira Haddad: 4 Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText('2–3 Mar 2025, 5–7 Mar 2025')).toBeOnTheScreen();
});

test('saving unchanged after a project and a user were renamed keeps the signatures', async () => {
  const firm = await seedTimesheet(2);
  await firm.api.as('tom').put('projects', {id: 'harbour', name: 'Outer harbour'});
  await firm.api.as('helen').put('users', {id: 'amira', name: 'Amira Berg'});
  await openEditor(firm);

  await tap(/Ran lines/);
  await tap('Done');
  await saveTimesheet();

  expect(firm.api.tables.timesheets.sheet).toMatchObject({status: 'approved', revision: 1});
});

test('an offline edit does not remove an approval that its author has not seen', async () => {
  const firm = await seedTimesheet(1);
  const phone = await openEditor(firm);
  await setConnected(phone, false);
  fillForm({[WORK_SUMMARY]: 'Edited at sea'});
  await tap('Save and continue');
  await tap('Remove and save');
  await screen.findByText('Read entries');

  await signTimesheet(firm.api, 'approved_by');
  await setConnected(phone, true);

  expect(firm.api.tables.timesheets.sheet.status).toBe('approved');
  expect(screen.getByText('Approved')).toBeOnTheScreen();
});

test('the timesheet offers its unsaved edits after the app is killed', async () => {
  const phone = await openEditor(await seedTimesheet(0));
  fillForm({[WORK_SUMMARY]: 'Typed before the crash'});
  await waitFor(() => expect(readStoredText(phone)).toContain('before the crash'));

  screen.unmount();
  await launchApp(phone);
  await tap(/MS-014-20250301-HEET/);
  await tap('Continue editing');

  expect(screen.getByLabelText(WORK_SUMMARY)).toHaveDisplayValue('Typed before the crash');
});

test('leaving with an edited entry asks before discarding it', async () => {
  await openEditor(await seedTimesheet(0));
  await tap(/Ran lines/);
  fillForm({Hours: '9'});
  await tap('Done');

  await tap('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the owner deletes a never-signed draft after confirming', async () => {
  const firm = await seedTimesheet(0);
  await openTimesheet(firm);

  await tap('Delete draft');
  await confirmDialog('Delete draft');

  expect(await screen.findByText('No timesheets yet')).toBeOnTheScreen();
  await waitFor(() => expect(firm.api.tables.timesheets).toEqual({}));
});
