import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fakeJpeg} from '../fakeDevice';
import {tap} from '../setup/tap';
import {createFirm} from '../support/firm';
import {fillForm, flushPromises, pressText, setConnected, syncPhone} from '../support/interactions';
import {addExpense, launchExpenses} from './expenses.support';

/** Tom's list with two submitted expenses. "Ferry" was submitted before "Taxi". */
async function launchWithQueue(...additionalExpenses) {
  const {api, tom} = await createFirm();
  await addExpense(api, {id: 'taxi', description: 'Taxi', amount: 0.2});
  await addExpense(api, {
    id: 'ferry',
    description: 'Ferry',
    amount: 0.1,
    updatedAt: '2025-03-01T12:00:00.000Z',
  });
  for (const fields of additionalExpenses) {
    await addExpense(api, fields);
  }
  return {api, phone: await launchExpenses(api, tom)};
}

async function resubmitWithAmount(api, id, amount) {
  await api.as('priya').put('expenses', {id, status: 'rejected', rejectReason: 'Wrong amount'});
  await api.as('amira').put('expenses', {id, status: 'submitted', amount});
}

describe('the review queue', () => {
  test('starts at the oldest submission and advances after a decision', async () => {
    const {api} = await launchWithQueue();
    await pressText('Review 2');
    await pressText('Approve');

    expect(api.tables.expenses.ferry.status).toBe('approved');
    expect(screen.getByText('2 of 2 waiting')).toBeOnTheScreen();
  });

  test('stops confirming a decision that the server did not apply', async () => {
    const {api} = await launchWithQueue();
    await pressText('Review 2');
    await api.as('priya').put('expenses', {id: 'ferry', status: 'rejected', rejectReason: 'No'});

    await pressText('Approve');

    expect(await screen.findByText('Your decision was not applied')).toBeOnTheScreen();
    expect(screen.queryByText(/^Approved EUR/)).toBeNull();
  });

  test('ignores the second half of a double tap on Approve', async () => {
    const {api} = await launchWithQueue();
    await pressText('Review 2');
    await pressText('Approve');
    fireEvent.press(screen.getByText('Approve'));
    await flushPromises();

    expect(screen.getByText('Taxi')).toBeOnTheScreen();
    expect(api.tables.expenses.taxi.status).toBe('submitted');
  });

  test('ignores the second half of the double tap that opened it', async () => {
    await launchWithQueue();
    await pressText('Review 2');

    expect(screen.getByText('Approve')).toBeDisabled();
  });

  test('refuses a reason of only spaces', async () => {
    await launchWithQueue();
    await pressText('Ferry');
    await pressText('Reject');
    fillForm({Reason: '   '});
    await pressText('Reject expense');

    expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  });

  test("offers no decision on the manager's own expense", async () => {
    await launchWithQueue({id: 'lunch', userId: 'tom', description: 'Lunch'});
    await pressText('Lunch');

    expect(screen.getByText(/Nobody reviews their own expense/)).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).toBeNull();
  });

  test('tells the second manager who decided first', async () => {
    const {api} = await launchWithQueue();
    await pressText('Ferry');
    await api.as('priya').put('expenses', {id: 'ferry', status: 'rejected', rejectReason: 'No'});
    await pressText('Approve');

    expect(screen.getByText('Priya Nair already rejected “Ferry” (EUR 0.10).')).toBeOnTheScreen();
    expect(api.tables.expenses.ferry.status).toBe('rejected');
  });

  test('does not approve a version that arrived while the reviewer was reading', async () => {
    const {api, phone} = await launchWithQueue();
    await pressText('Ferry');
    await resubmitWithAmount(api, 'ferry', 900);
    await syncPhone(phone);

    await pressText('Approve');
    await pressText('OK');

    expect(await screen.findByText('EUR 900.00')).toBeOnTheScreen();
    expect(api.tables.expenses.ferry.status).toBe('submitted');
  });

  test('opens a possible duplicate with one tap', async () => {
    await launchWithQueue({id: 'copy', userId: 'joel', description: 'Boat', amount: 0.1});
    await pressText('Ferry');
    await pressText('Compare');

    expect(screen.getByText('Boat')).toBeOnTheScreen();
  });
});

describe('bulk approval', () => {
  test('confirms the exact total per currency', async () => {
    await launchWithQueue({id: 'lunch', amount: 12.345, currency: 'KWD'});
    await pressText('Select');
    await pressText('Select all');
    await pressText('Approve 3');

    expect(screen.getByText('0.30')).toBeOnTheScreen();
    expect(screen.getByText('12.345')).toBeOnTheScreen();
  });

  test('excludes flagged expenses from Select all', async () => {
    const {api} = await launchWithQueue({id: 'copy', amount: 0.1});
    await pressText('Select');
    await pressText('Select all');
    await pressText('Approve 1');
    await pressText('Approve');

    await waitFor(() =>
      expect(api.tables.expenses).toMatchObject({
        taxi: {status: 'approved'},
        ferry: {status: 'submitted'},
        copy: {status: 'submitted'},
      }),
    );
  });

  test('reports an expense that was decided while the confirmation was open', async () => {
    const {api, phone} = await launchWithQueue();
    await pressText('Select');
    await pressText('Select all');
    await pressText('Approve 2');
    await api.as('priya').put('expenses', {id: 'ferry', status: 'approved'});
    await syncPhone(phone);

    await pressText('Approve');

    expect(await screen.findByText('1 of 2 approved')).toBeOnTheScreen();
    expect(screen.getByText(/^Priya Nair already approved “Ferry”/)).toBeOnTheScreen();
  });

  test('deselects an expense that changes after it was selected', async () => {
    const {api, phone} = await launchWithQueue();
    await pressText('Select');
    await pressText('Select all');
    await resubmitWithAmount(api, 'ferry', 900);
    await syncPhone(phone);

    expect(screen.getByText('1 of 2 selected')).toBeOnTheScreen();
  });
});

test('the export contains only the filtered rows', async () => {
  const {phone} = await launchWithQueue();
  fillForm({'Search expenses': 'ferry'});
  await pressText('Export CSV');

  const [, ...rows] = phone.shared[0].bytes.toString().split('\r\n');
  expect(rows).toEqual([expect.stringContaining('Ferry')]);
});

test('the export has the current code of a renamed project', async () => {
  const {api, phone} = await launchWithQueue();
  await api.as('priya').put('projects', {id: 'harbour', code: 'MS-041'});
  await syncPhone(phone);
  await pressText('Export CSV');

  expect(phone.shared[0].bytes.toString().match(/MS-\d+/g)).toEqual(['MS-041', 'MS-041']);
});

describe('the export, with an archived project', () => {
  async function launchWithArchive() {
    let serverTime = Date.parse('2025-03-02T00:00:00.000Z');
    const {api, tom} = await createFirm({now: () => serverTime});
    const {id} = await addExpense(api, {description: 'Archived ferry'});
    await api.as('tom').put('expenses', {id, status: 'approved'});
    await addExpense(api, {id: 'pending'});
    await api.as('tom').put('projects', {id: 'harbour', status: 'completed'});
    serverTime = Date.now();
    return launchExpenses(api, tom);
  }

  test('loads its expenses first', async () => {
    const phone = await launchWithArchive();
    expect(screen.queryByText('Archived ferry')).not.toBeOnTheScreen();

    await pressText('Export CSV');

    expect(phone.shared[0].bytes.toString()).toContain('Archived ferry');
  });

  test('does not add its expenses to the device', async () => {
    await launchWithArchive();

    await pressText('Export CSV');

    expect(screen.queryByText('Archived ferry')).not.toBeOnTheScreen();
  });

  test('asks before sharing an incomplete file offline', async () => {
    const phone = await launchWithArchive();
    await setConnected(phone, false);

    await pressText('Export CSV');

    expect(screen.getByText('Export an incomplete list?')).toBeOnTheScreen();
    expect(phone.shared).toEqual([]);
  });
});

test('the list downloads thumbnails only', async () => {
  const {phone} = await launchWithQueue();

  expect([...phone.kept.keys()]).toEqual([
    expect.stringContaining('thumb'),
    expect.stringContaining('thumb'),
  ]);
});

test('an opened receipt stays available offline', async () => {
  const {phone} = await launchWithQueue();
  await pressText('Ferry');
  await tap('Back');
  await setConnected(phone, false);

  await pressText('Ferry');

  const {uri} = screen.getByLabelText('Receipt 1 of 1').props.source;
  expect(uri).toMatch(/\/[0-9a-f]{64}\.jpg$/);
});

test('swiping left in the viewer shows the next receipt', async () => {
  const {api, tom} = await createFirm();
  const receiptKeys = ['front', 'back'].map(label => api.as('amira').upload(fakeJpeg(label)));
  const {description} = await addExpense(api, {receiptKeys});
  await launchExpenses(api, tom);
  await pressText(description);
  await tap('Open receipt 1');

  const image = screen.getByLabelText('Receipt 1 of 2');
  const touch = {pageX: 300, pageY: 200, locationX: 300, locationY: 100};
  fireEvent(image, 'responderGrant', {nativeEvent: touch});
  fireEvent(image, 'responderRelease', {nativeEvent: {...touch, pageX: 100}});
  await flushPromises();

  expect(screen.getByText('Receipt 2 of 2')).toBeOnTheScreen();
});
