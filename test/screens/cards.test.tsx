import {screen} from '@testing-library/react-native';
import {failStorage} from '../support/deviceSpies';
import {createFirm} from '../support/firm';
import {confirmDialog, fillForm, pressText, setConnected} from '../support/interactions';
import {launchAppAs} from '../support/renderApp';

let firm;

beforeEach(async () => {
  firm = await createFirm();
});

afterEach(() => jest.restoreAllMocks());

const listApplications = () => Object.values(firm.api.tables['card-applications']);

/** Stores a credit card application, then moves it through `statuses` as the administrator. */
async function addApplication(userId: string, statuses: string[] = []) {
  const id = `${userId}-card`;
  const fields = {id, type: 'credit', requestedLimit: 2000, justification: 'Hotels'};
  await firm.api.as(userId).put('card-applications', fields);
  for (const status of statuses) {
    await firm.api.as('helen').put('card-applications', {id, status});
  }
}

async function openCountedList(user) {
  const phone = await launchAppAs(firm.api, user);
  await pressText('Open card applications');
  return phone;
}

describe('an applicant', () => {
  test('sees closed applications only after clearing the tile’s filter', async () => {
    await addApplication('amira', ['rejected']);
    await openCountedList(firm.amira);
    expect(screen.queryByText('Rejected')).toBeNull();
    await pressText('All');
    expect(screen.getByText('Rejected')).toBeOnTheScreen();
  });

  test('cannot submit a second open application of one type', async () => {
    await addApplication('amira');
    await openCountedList(firm.amira);
    await pressText('Add');
    await pressText('Credit card');
    expect(screen.getByText(/^You already have an open application/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Submit')).toBeDisabled();
  });

  test('gets a notice when another device applied for the same type first', async () => {
    const phone = await openCountedList(firm.amira);
    await setConnected(phone, false);
    await pressText('Add');
    fillForm({'Requested limit': '500', Justification: 'Port fees'});
    await pressText('Submit');
    await addApplication('amira');
    await setConnected(phone, true);
    expect(listApplications()).toMatchObject([{requestedLimit: 2000}]);
    expect(screen.getByText('1 change needs attention')).toBeOnTheScreen();
  });

  test('keeps the form when storage is full', async () => {
    const phone = await openCountedList(firm.amira);
    await pressText('Add');
    fillForm({'Requested limit': '500', Justification: 'Port fees'});
    jest.spyOn(console, 'error').mockImplementation(() => {});
    failStorage(phone, 'setItem');
    await pressText('Submit');
    expect(screen.getByText(/^This device could not store it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Justification')).toHaveDisplayValue('Port fees');
  });

  test('edits a submitted application', async () => {
    await addApplication('amira');
    await openCountedList(firm.amira);
    await pressText('Credit card');
    await pressText('Edit');
    fillForm({'Requested limit': '2.500,75'});
    await pressText('Save');
    expect(listApplications()).toMatchObject([{requestedLimit: 2500.75}]);
  });

  test('cancels an approved application', async () => {
    await addApplication('amira', ['under_review', 'approved']);
    await openCountedList(firm.amira);
    await pressText('Credit card');
    await pressText('Cancel application');
    await confirmDialog('Cancel application');
    expect(listApplications()).toMatchObject([{status: 'cancelled'}]);
  });
});

describe('an administrator', () => {
  async function issueCard(digits: string) {
    await addApplication('amira', ['under_review', 'approved']);
    await openCountedList(firm.helen);
    await pressText('Amira Haddad');
    await pressText('Issue card');
    fillForm({'Last four digits': digits});
    await confirmDialog('Mark as issued');
  }

  test('rejects with a note', async () => {
    await addApplication('amira');
    await openCountedList(firm.helen);
    await pressText('Amira Haddad');
    await pressText('Reject');
    fillForm({'Note to the applicant (optional)': ' Use the office card '});
    await confirmDialog('Reject application');
    expect(listApplications()).toMatchObject([
      {status: 'rejected', adminNote: 'Use the office card'},
    ]);
  });

  test('cannot issue a card with a full card number', async () => {
    await issueCard('4111111111110932');
    expect(screen.getByText('Enter exactly the last four digits.')).toBeOnTheScreen();
  });

  test('issues a card once the number is corrected to four digits', async () => {
    await issueCard('932');
    fillForm({'Last four digits': '09 32 '});
    await confirmDialog('Mark as issued');
    expect(listApplications()).toMatchObject([{status: 'issued', last4: '0932'}]);
  });

  test('cannot process their own application while another administrator is active', async () => {
    firm.api.addUser({role: 'admin'});
    await addApplication('helen');
    await openCountedList(firm.helen);
    await pressText('Helen Okafor');
    expect(screen.getByText(/^Another administrator must process/)).toBeOnTheScreen();
    expect(screen.queryByText('Start review')).toBeNull();
  });
});
