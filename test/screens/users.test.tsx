import {screen, waitFor} from '@testing-library/react-native';
import {tap} from '../setup/tap';
import {readStoredText} from '../support/deviceSpies';
import {anExpense, aReport, createFirm} from '../support/firm';
import {confirmDialog, fillForm, pressText, setConnected, syncPhone} from '../support/interactions';
import {setRole} from '../support/remoteEdits';
import {launchAppAs} from '../support/renderApp';

const TEMPORARY_PASSWORD = /^temporary-/;

let firm: Awaited<ReturnType<typeof createFirm>>;

beforeEach(async () => {
  firm = await createFirm();
});

async function openUsersTab() {
  const phone = await launchAppAs(firm.api, firm.helen);
  await pressText('Users');
  return phone;
}

async function openUser(name: string) {
  const phone = await openUsersTab();
  await pressText(name);
  return phone;
}

describe('adding a user', () => {
  const findUsersNamed = (name: string) =>
    Object.values(firm.api.tables.users).filter(user => user.name === name);

  async function submitNewUser(email = 'chen@leadline.test') {
    await pressText('Add');
    fillForm({'Full name': 'Chen Wei', Email: email});
    await pressText('Create account');
  }

  test('Share sends the displayed temporary password', async () => {
    const phone = await openUsersTab();
    await submitNewUser();
    const password = screen.getByText(TEMPORARY_PASSWORD).props.children;
    await pressText('Share');
    expect(phone.sharedTexts).toEqual([expect.stringContaining(password)]);
  });

  test('a duplicate email in another case is a field error', async () => {
    await openUsersTab();
    await submitNewUser(' TOM@leadline.test');
    expect(screen.getByText('Another account has this email.')).toBeOnTheScreen();
  });

  test.each([
    ['PUT /users', /The server did not answer/],
    ['POST /users', /its password did not arrive/],
  ])('a retry after a lost %s response creates one account', async (call, expectedMessage) => {
    await openUsersTab();
    firm.api.fail('lost_reply', {on: call, times: 1});
    await submitNewUser();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await tap('Create account');
    expect(await screen.findByText(TEMPORARY_PASSWORD)).toBeOnTheScreen();
    expect(findUsersNamed('Chen Wei')).toHaveLength(1);
  });
});

describe('managing a user', () => {
  test('Home opens the list filtered to users awaiting access', async () => {
    firm.api.addUser({name: 'Omar Farouk', role: 'none'});
    await launchAppAs(firm.api, firm.helen);
    await pressText('1 person awaiting access');
    expect(screen.getByText('Omar Farouk')).toBeOnTheScreen();
    expect(screen.queryByText('Amira Haddad')).toBeNull();
  });

  test('an offline role change is sent on reconnect', async () => {
    const phone = await openUser('Amira Haddad');
    await setConnected(phone, false);
    await pressText('Change role');
    await pressText('Project manager');
    await pressText('Save role');
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

    await setConnected(phone, true);
    expect(firm.api.tables.users.amira.role).toBe('manager');
  });

  test('a rename keeps a role that changed while the form was open', async () => {
    const phone = await openUser('Amira Haddad');
    await tap('Edit name and email');
    fillForm({'Full name': 'Amira Lind'});
    await setRole(firm.api, 'amira', 'manager');
    await syncPhone(phone);
    await pressText('Save');
    expect(firm.api.tables.users.amira).toMatchObject({name: 'Amira Lind', role: 'manager'});
  });

  test('a refused edit reopens with the typed values', async () => {
    const phone = await openUser('Amira Haddad');
    await setConnected(phone, false);
    await tap('Edit name and email');
    fillForm({'Full name': 'Amira Lind', Email: 'lind@leadline.test'});
    await pressText('Save');
    firm.api.addUser({role: 'engineer', email: 'lind@leadline.test'});
    await setConnected(phone, true);

    await tap('Edit name and email');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Amira Lind');
  });

  test('a deactivated account can be reactivated', async () => {
    await firm.api.as('helen').put('users', {id: 'joel', active: false});
    await openUser('Joel Santos');
    await pressText('Reactivate');
    await pressText('Reactivate account');
    await waitFor(() => expect(firm.api.tables.users.joel.active).toBe(true));
  });

  test('a reset password is displayed but never persisted', async () => {
    const phone = await openUser('Amira Haddad');
    await pressText('Reset password');
    await confirmDialog('Reset password');
    const password = (await screen.findByText(TEMPORARY_PASSWORD)).props.children;
    await syncPhone(phone);
    expect(readStoredText(phone)).not.toContain(password);
  });

  test('a lost reset response warns that the old password may be invalid', async () => {
    await openUser('Amira Haddad');
    firm.api.fail('lost_reply', {on: 'POST /users'});

    await pressText('Reset password');
    await confirmDialog('Reset password');

    expect(await screen.findByText(/old password may have stopped working/)).toBeOnTheScreen();
  });

  test('password reset is disabled offline, with the reason', async () => {
    await setConnected(await openUser('Amira Haddad'), false);
    expect(screen.getByLabelText('Reset password')).toBeDisabled();
    expect(screen.getByText('Resetting a password needs a connection.')).toBeOnTheScreen();
  });

  test('the last administrator is offered no access change, with the reason', async () => {
    await openUser('Helen Okafor (you)');
    expect(screen.getByText(/This is the only administrator/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Change role|Deactivate)$/)).toBeNull();
  });
});

describe('a role change', () => {
  async function demoteCurrentAdmin(role: string) {
    firm.api.addUser({id: 'sam', role: 'admin'});
    const phone = await openUser('Amira Haddad');
    await firm.api.as('sam').put('users', {id: 'helen', role});
    await syncPhone(phone);
    return phone;
  }

  test('closes the administrator screen and shows the tabs of the new role', async () => {
    await demoteCurrentAdmin('engineer');
    expect(screen.queryByText('Change role', {includeHiddenElements: true})).toBeNull();
    expect(screen.queryByLabelText('Users')).toBeNull();
    expect(screen.getByLabelText('Timesheets')).toBeOnTheScreen();
  });

  test('removes other users’ emails from device storage', async () => {
    const phone = await demoteCurrentAdmin('engineer');
    const storedText = readStoredText(phone);
    expect(storedText).toContain(firm.amira.name);
    expect(storedText).not.toContain(firm.amira.email);
  });

  test('closes the review of an expense that the new role cannot see', async () => {
    await firm.api.as('amira').put('expenses', anExpense({status: 'submitted'}));
    const phone = await launchAppAs(firm.api, firm.tom);
    await pressText('Expenses');
    await pressText('Review 1');

    await setRole(firm.api, 'tom', 'engineer');
    await syncPhone(phone);

    expect(screen.queryByText(anExpense().description)).toBeNull();
  });

  test('removes a colleague’s expense from a covered screen', async () => {
    await firm.api.as('amira').put('expenses', anExpense());
    const phone = await launchAppAs(firm.api, firm.tom);
    await pressText('Expenses');
    await pressText(anExpense().description);

    await setRole(firm.api, 'tom', 'engineer');
    await syncPhone(phone);

    expect(screen.queryByText(anExpense().description, {includeHiddenElements: true})).toBeNull();
  });

  test('to none shows Awaiting access', async () => {
    await demoteCurrentAdmin('none');
    expect(screen.getByText('Awaiting access')).toBeOnTheScreen();
  });

  test('makes a stale link to an administrator screen unavailable', async () => {
    firm.api.addUser({id: 'sam', role: 'admin'});
    const phone = await openUser('Amira Haddad');
    await setConnected(phone, false);
    await pressText('Deactivate');
    await pressText('Deactivate account');
    await screen.findByText('Waiting to send');
    await firm.api.as('sam').put('users', {id: 'helen', role: 'engineer'});
    await setConnected(phone, true);

    await pressText('1 change needs attention');
    await pressText('Open and fix');
    expect(screen.getByText('This is no longer here for you')).toBeOnTheScreen();
  });

  test('of one’s own account requires a second confirmation', async () => {
    firm.api.addUser({id: 'sam', role: 'admin'});
    await openUser('Helen Okafor (you)');
    await pressText('Change role');
    await pressText('Project manager');
    await pressText('Save role');
    await screen.findByText('Stop being an administrator?');
    expect(firm.api.tables.users.helen.role).toBe('admin');

    await pressText('Change my role');
    expect(await screen.findByLabelText('Timesheets')).toBeOnTheScreen();
  });

  test('keeps the input of a form that the new role can open', async () => {
    const phone = await launchAppAs(firm.api, firm.amira);
    await pressText('Profile');
    await pressText('Change password');
    fillForm({'New password': 'partial input'});
    await setRole(firm.api, 'amira', 'admin');
    await syncPhone(phone);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('partial input');
  });
});

describe('a deletion request', () => {
  beforeEach(async () => {
    const {api} = firm;
    await api.as('amira').put('reports', aReport({id: 'draft'}));
    await api.as('amira').put('reports', aReport({date: '2025-03-02', status: 'submitted'}));
    await api.as('joel').put('reports', aReport({id: 'other-draft'}));
    const card = {id: 'card', type: 'credit', requestedLimit: 2000, justification: 'Hotels'};
    await api.as('amira').put('card-applications', card);
    for (const status of ['under_review', 'approved', 'issued']) {
      await api.as('helen').put('card-applications', {id: 'card', status, last4: '0932'});
    }
    await api.as('amira').put('deletion-requests', {id: 'request'});
    await launchAppAs(api, firm.helen);
    await pressText('Deletion requests');
    await pressText('Amira Haddad');
  });

  test('counts only the records that the erasure removes', () => {
    expect(screen.getByLabelText('Draft reports: 1')).toBeOnTheScreen();
  });

  test('shows when the user last synced, because unsent work is deleted', () => {
    expect(screen.getByText('Last synced')).toBeOnTheScreen();
  });

  test('warns of an issued card', () => {
    expect(screen.getByText(/^They hold a card ending 0932/)).toBeOnTheScreen();
  });

  test('erases the account after confirmation', async () => {
    await pressText('Erase personal data');
    await pressText('Erase for good');
    expect(await screen.findByText('Former staff member')).toBeOnTheScreen();
    expect(firm.api.tables.users.amira).toMatchObject({email: null, active: false});
  });
});
