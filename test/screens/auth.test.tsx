import {DAY_MS} from '@leadline/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakeDevice';
import {readStoredText} from '../support/deviceSpies';
import {aReport, createFirm} from '../support/firm';
import {
  fillForm,
  pressText,
  setConnected,
  submitCredentials,
  syncPhone,
} from '../support/interactions';
import {setRole} from '../support/remoteEdits';
import {launchApp, launchAppAs} from '../support/renderApp';
import {signedInStore} from '../support/store';

const HOME_GREETING = /^Good (morning|afternoon|evening)/;
const NEW_PASSWORD = 'neap tide at noon';

let firm: Awaited<ReturnType<typeof createFirm>>;

beforeEach(async () => {
  firm = await createFirm();
});

async function submitNewPassword(fields: Record<string, string>) {
  fillForm({'New password': NEW_PASSWORD, 'Repeat new password': NEW_PASSWORD, ...fields});
  await pressText('Save password');
}

describe('sign-in', () => {
  beforeEach(() => launchApp(createFakePhone(firm.api)));

  test('the submit key signs in, ignoring case and spaces in the email', async () => {
    fillForm({Email: ' Amira@Leadline.test ', Password: firm.amira.password});
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    expect(await screen.findByText(HOME_GREETING)).toBeOnTheScreen();
  });

  test('a wrong password shows the credentials error', async () => {
    await submitCredentials({...firm.amira, password: 'incorrect'});
    expect(screen.getByText('Wrong email or password.')).toBeOnTheScreen();
  });

  test.each([
    ['no_connection', /Signing in needs a connection/],
    [429, /Too many tries/],
  ])('fault %s shows its own error', async (fault, expectedMessage) => {
    firm.api.fail(fault);
    await submitCredentials(firm.amira);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('with a temporary password', () => {
  const password = 'abcd-efgh-jkmn-pqrs';

  beforeEach(() =>
    launchAppAs(firm.api, firm.api.addUser({role: 'engineer', mustChangePassword: true, password})),
  );

  test('the tabs open only after the password is changed', async () => {
    expect(screen.queryByText(HOME_GREETING)).toBeNull();
    await submitNewPassword({'Temporary password': password});
    expect(await screen.findByText(HOME_GREETING)).toBeOnTheScreen();
  });

  test('a wrong current password is a field error', async () => {
    await submitNewPassword({'Temporary password': 'incorrect'});
    expect(screen.getByLabelText('Temporary password')).toHaveProp(
      'accessibilityHint',
      'That is not your current password.',
    );
  });

  test('a mismatched confirmation sends no request', async () => {
    await submitNewPassword({'Temporary password': password, 'Repeat new password': 'different'});
    expect(screen.getByText('This differs from the new password above.')).toBeOnTheScreen();
    expect(firm.api.requests.map(request => request.path)).not.toContain('/auth/password');
  });

  test('the change is confirmed even if the next sync fails', async () => {
    firm.api.fail('no_connection', {on: 'GET /me'});
    await submitNewPassword({'Temporary password': password});
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });
});

describe('with role none', () => {
  const launchWithoutRole = () =>
    launchAppAs(firm.api, firm.api.addUser({id: 'omar', role: 'none'}));

  test('the tabs open once a role is assigned', async () => {
    await launchWithoutRole();
    await setRole(firm.api, 'omar', 'engineer');
    await pressText('Check again');
    expect(await screen.findByText(HOME_GREETING)).toBeOnTheScreen();
  });

  test('the password can be changed from Profile', async () => {
    await launchWithoutRole();
    await pressText('Profile');
    await pressText('Change password');
    await submitNewPassword({'Current password': 'password-of-omar'});
    expect(firm.api.history('users', 'omar').at(-1).event).toBe('password_changed');
    expect(screen.getByText('Sync status')).toBeOnTheScreen();
  });

  test('an offline deletion request is pending until the next sync', async () => {
    const phone = await launchWithoutRole();
    await setConnected(phone, false);
    await pressText('Profile');
    await pressText('Request data deletion');
    await pressText('Request deletion');
    await pressText('Send request');
    expect(await screen.findByText('Request not sent yet')).toBeOnTheScreen();

    await setConnected(phone, true);
    expect(screen.getByText('Waiting for an administrator')).toBeOnTheScreen();
  });

  test('deletion cannot be requested twice', async () => {
    const phone = await launchWithoutRole();
    await firm.api.as('omar').put('deletion-requests', {id: 'request'});
    await syncPhone(phone);
    await pressText('Profile');
    await pressText('Data deletion');
    expect(screen.getByText('What goes')).toBeOnTheScreen();
    expect(screen.queryByText('Request deletion')).toBeNull();
  });
});

describe('session', () => {
  async function createPhoneWithPendingReport() {
    const phone = createFakePhone(firm.api);
    const {launcher, workspace} = await signedInStore(phone, firm.amira);
    phone.setConnected(false);
    await workspace.save('reports', aReport());
    await launcher.stop();
    return phone;
  }

  test('sign-out warns of pending changes first', async () => {
    await launchApp(await createPhoneWithPendingReport());
    await pressText('Profile');
    await pressText('Sign out');
    expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen();
    await pressText('Sign out anyway');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('sign-out warns of work that only a conflict notice holds', async () => {
    const phone = await createPhoneWithPendingReport();
    await firm.api.as('amira').put('reports', aReport({id: 'kept'}));
    await setConnected(await launchApp(phone), true);
    await pressText('Profile');
    await pressText('Sign out');
    expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen();
  });

  test('a deactivated user is signed out with the reason at the next sync', async () => {
    const phone = await launchAppAs(firm.api, firm.amira);
    await firm.api.as('helen').put('users', {id: 'amira', active: false});
    await syncPhone(phone);
    expect(screen.getByText('Your account was deactivated')).toBeOnTheScreen();
  });

  test('a user who was offline for 60 days syncs without signing in', async () => {
    const phone = await createPhoneWithPendingReport();
    jest.setSystemTime(Date.now() + 60 * DAY_MS);
    await launchApp(phone);
    await setConnected(phone, true);
    expect(firm.api.tables.reports.report).toMatchObject({authorId: 'amira'});
  });

  test('tokens are stored only in the keychain', async () => {
    const phone = await createPhoneWithPendingReport();
    const {accessToken, refreshToken} = JSON.parse(phone.secret);
    const storedText = readStoredText(phone);
    expect(storedText).not.toContain(accessToken);
    expect(storedText).not.toContain(refreshToken);
  });
});
