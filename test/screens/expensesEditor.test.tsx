import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fakeJpeg} from '../fakeDevice';
import {tap} from '../setup/tap';
import {readStoredText} from '../support/deviceSpies';
import {createFirm} from '../support/firm';
import {confirmDialog, fillForm, flushPromises, pressText} from '../support/interactions';
import {setAssignees} from '../support/remoteEdits';
import {launchApp} from '../support/renderApp';
import {addExpense, launchExpenses, openExpensesTab} from './expenses.support';

async function openNewExpense(firm?) {
  const {api, amira} = firm ?? (await createFirm());
  const phone = await launchExpenses(api, amira);
  await tap('Add expense');
  return {api, phone};
}

// Select has its own test for the picker wheel.
const selectCurrency = currency =>
  act(async () => fireEvent(screen.getByLabelText(/^Currency/), 'change', currency));

async function enterAmount(amount, currency = 'EUR') {
  await selectCurrency(currency);
  fillForm({Amount: amount});
}

async function pickPhotos(phone, ...photos) {
  phone.library = photos;
  await pressText('From library');
}

const getStoredExpenses = api => Object.values(api.tables.expenses);
const countReceipts = () => screen.queryAllByLabelText(/^Open receipt/).length;

test('"Other" at 19.99 is submitted without a receipt', async () => {
  const {api} = await openNewExpense();
  await enterAmount('19,99');
  await pressText('Other');
  await pressText('Submit');

  expect(getStoredExpenses(api)).toMatchObject([{amount: 19.99, status: 'submitted'}]);
});

test('"Other" at 20 requires a receipt', async () => {
  const {api} = await openNewExpense();
  await enterAmount('20');
  await pressText('Other');
  await pressText('Submit');

  expect(screen.getByText(/^Add a receipt\./)).toBeOnTheScreen();
  expect(getStoredExpenses(api)).toEqual([]);
});

test('an ambiguous amount is saved as the reading that the user chooses', async () => {
  const {api} = await openNewExpense();
  await enterAmount('1,250', 'KWD');
  expect(screen.getByText('KWD 1250')).toBeOnTheScreen();

  await pressText('KWD 1.25');
  await pressText('Save draft');

  expect(getStoredExpenses(api)).toMatchObject([{amount: 1.25, currency: 'KWD'}]);
});

test('changing the currency revalidates the amount', async () => {
  await openNewExpense();
  await enterAmount('1500.5', 'JPY');
  await pressText('Save draft');
  expect(screen.getByText('This currency has no decimals.')).toBeOnTheScreen();

  await selectCurrency('EUR');

  expect(screen.queryByText('This currency has no decimals.')).not.toBeOnTheScreen();
});

test('a phone without a camera shows an error', async () => {
  const {phone} = await openNewExpense();
  phone.cameraAccess = 'unavailable';
  await pressText('Add receipt');

  expect(screen.getByText(/^No camera is available/)).toBeOnTheScreen();
});

test('the back swipe closes the camera and keeps the form', async () => {
  await openNewExpense();
  await pressText('Add receipt');
  await tap('Take photo');

  fireEvent(screen.getByText('Retake'), 'nativeDismissCancelled', {nativeEvent: {dismissCount: 1}});
  await flushPromises();

  expect(screen.getByLabelText('Remove receipt 1')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

test('an undecodable photo is reported and the rest of the form is kept', async () => {
  const {phone} = await openNewExpense();
  fillForm({Amount: '30'});
  await pickPhotos(phone, Buffer.from('not a photo'), fakeJpeg('valid'));

  expect(screen.getByText(/^That photo could not be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('30');
  expect(countReceipts()).toBe(1);
});

test('no receipt can be added after the fifth', async () => {
  const {phone} = await openNewExpense();
  await pickPhotos(phone, ...['1', '2', '3', '4', '5', '6'].map(fakeJpeg));

  expect(countReceipts()).toBe(5);
  expect(screen.queryByText('Add receipt')).toBeNull();
});

test('Retake removes only the last captured photo', async () => {
  await openNewExpense();
  await pressText('Add receipt');
  await tap('Take photo');
  await tap('Take photo');
  expect(countReceipts()).toBe(2);

  await pressText('Retake');

  expect(countReceipts()).toBe(1);
});

test('the torch button turns the torch on', async () => {
  const {phone} = await openNewExpense();
  await pressText('Add receipt');
  await tap('Turn the torch on');

  expect(screen.UNSAFE_getByType(phone.device.camera.Viewfinder).props.isTorchOn).toBe(true);
});

test('an unsaved form and its photo are restored after a relaunch', async () => {
  const {api, phone} = await openNewExpense();
  await pickPhotos(phone, fakeJpeg('receipt'));
  await enterAmount('47,25');
  await waitFor(() => expect(readStoredText(phone)).toContain('47,25'));

  screen.unmount();
  phone.temporary.clear();
  await launchApp(phone);
  await openExpensesTab();
  await pressText('Continue');
  await pressText('Submit');

  expect(getStoredExpenses(api)).toMatchObject([{amount: 47.25}]);
  expect([...api.files.values()]).toEqual([fakeJpeg('receipt')]);
});

test('deleting a draft removes the files that no other expense uses', async () => {
  const {api, amira} = await createFirm();
  const {receiptKeys} = await addExpense(api, {id: 'submitted'});
  await addExpense(api, {id: 'draft', description: 'Ferry', status: 'draft', receiptKeys});
  const phone = await launchExpenses(api, amira);
  await pressText('Ferry');
  await pickPhotos(phone, fakeJpeg('unshared'));

  await pressText('Delete draft');
  await confirmDialog('Delete draft');
  await screen.findByText('Draft deleted');

  expect(Object.keys(api.tables.expenses)).toEqual(['submitted']);
  expect([...phone.kept.keys()]).toEqual([expect.stringContaining(receiptKeys[0])]);
});

test('submitting a possible duplicate asks for confirmation first', async () => {
  const firm = await createFirm();
  await addExpense(firm.api, {id: 'original'});
  const {api, phone} = await openNewExpense(firm);
  await pickPhotos(phone, fakeJpeg('original'));
  fillForm({Amount: '30'});

  await pressText('Submit');
  expect(getStoredExpenses(api)).toHaveLength(1);

  await pressText('Submit anyway');
  await waitFor(() => expect(getStoredExpenses(api)).toHaveLength(2));
});

test('resubmitting a rejected expense clears the reason that the editor showed', async () => {
  const {api, amira} = await createFirm();
  const {id, description} = await addExpense(api);
  await api.as('tom').put('expenses', {id, status: 'rejected', rejectReason: 'Wrong payer'});
  await launchExpenses(api, amira);
  await pressText(description);
  expect(screen.getByText('Rejected by Tom Berg')).toBeOnTheScreen();

  await pressText('Petrol card');
  await pressText('Resubmit');

  expect(api.tables.expenses[id]).toMatchObject({
    status: 'submitted',
    paidWith: 'petrol_card',
    rejectReason: null,
  });
});

test('saving a refused expense again replaces the refused write', async () => {
  const {api} = await openNewExpense();
  await enterAmount('5');
  await pressText('Other');
  await setAssignees(api, []);
  await pressText('Submit');
  await pressText('Not sent: needs attention');
  expect(screen.getByText('You are not assigned to this project.')).toBeOnTheScreen();

  await setAssignees(api, ['amira']);
  await pressText('Submit');

  expect(getStoredExpenses(api)).toMatchObject([{amount: 5, status: 'submitted'}]);
  expect(screen.queryByText(/needs attention/)).toBeNull();
});

test('the camera permission message is cleared after opening Settings', async () => {
  const {phone} = await openNewExpense();
  phone.cameraAccess = 'denied';
  await pressText('Add receipt');
  await pressText('Open Settings');

  expect(screen.queryByText(/not allowed to use the camera/)).toBeNull();
});
