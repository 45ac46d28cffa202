import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {fakePdf} from '../fakeDevice';
import {tap} from '../setup/tap';
import {aReport} from '../support/firm';
import {
  confirmDialog,
  fillForm,
  flushPromises,
  setConnected,
  syncPhone,
} from '../support/interactions';
import {setAssignees} from '../support/remoteEdits';
import {launchApp} from '../support/renderApp';
import {DRAWING, openPad, openTimesheet, seedTimesheet} from './timesheets.support';

const RETURN_DEVICE_PROMPT = 'Please hand the device back to Amira Haddad.';

async function openCustomerPad(approvedFirm?) {
  const firm = approvedFirm ?? (await seedTimesheet(2));
  const phone = await openTimesheet(firm);
  await openPad('Hand to customer');
  fillForm({'Full name': 'Chen Wei'});
  phone.drawing = DRAWING;
  return {api: firm.api, phone};
}

async function signOffline() {
  const {api, phone} = await openCustomerPad();
  await setConnected(phone, false);
  await tap('Accept');
  await tap('Staff: continue');
  await tap('I have the device back');
  await screen.findByText('Share or save');
  return {api, phone};
}

function editAsManager(api) {
  const clearsSignatureIds = Object.keys(api.tables.signatures);
  return api
    .as('tom')
    .put('timesheets', {id: 'sheet', workSummary: 'Rewritten', clearsSignatureIds});
}

describe('the pad', () => {
  test.each([
    ['an empty pad', 'Chen Wei', null, 'The pad is empty. Draw your signature.'],
    ['a dot', 'Chen Wei', {...DRAWING, strokes: [[{x: 5, y: 5}]]}, /^A dot is not a signature/],
    ['a blank name', '  ', DRAWING, 'Fill in this field.'],
  ])('refuses %s with a reason', async (_case, signerName, drawing, expectedError) => {
    const {api, phone} = await openCustomerPad();
    fillForm({'Full name': signerName});
    phone.drawing = drawing;

    await tap('Accept');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    expect(api.tables.timesheets.sheet.status).toBe('approved');
  });

  test('closes when a sync changes the content that the signer read', async () => {
    const firm = await seedTimesheet(0);
    const phone = await openTimesheet(firm);
    await openPad('Read and sign');

    await editAsManager(firm.api);
    await syncPhone(phone);

    expect(screen.getByText('This timesheet has just changed')).toBeOnTheScreen();
    expect(screen.queryByText('Accept')).toBeNull();
  });
});

describe('customer mode', () => {
  test('Android’s back button leads only to the request to hand the device back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openCustomerPad();
    const [[, handleBackPress]] = addListener.mock.calls;

    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await act(async () => expect(handleBackPress()).toBe(true));
    }

    expect(screen.getByText(RETURN_DEVICE_PROMPT)).toBeOnTheScreen();
  });

  test('iOS’s swipe-back is disabled on its native screen', async () => {
    await openCustomerPad();

    const lockedScreens = screen.UNSAFE_queryAllByProps({
      gestureEnabled: false,
      preventNativeDismiss: true,
    });

    expect(lockedScreens).not.toHaveLength(0);
  });

  test('the sync banner is hidden on every step', async () => {
    const {phone} = await openCustomerPad();
    await setConnected(phone, false);

    expect(screen.queryByText(/^Offline/)).toBeNull();
    await tap('Close');
    expect(screen.queryByText(/^Offline/)).toBeNull();
    await tap('Close');
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('the final PDF', () => {
  test('is attached at the next launch if the app was killed before it was printed', async () => {
    const {api, phone} = await openCustomerPad();
    const renderSpy = jest.spyOn(phone.device.pdf, 'render').mockRejectedValue(new Error('Killed'));
    await tap('Accept');
    await waitFor(() => expect(api.tables.timesheets.sheet.status).toBe('customer_signed'));
    screen.unmount();
    expect(api.tables.timesheets.sheet.pdfKey).toBeNull();

    renderSpy.mockRestore();
    await launchApp(phone);

    await waitFor(() => expect(api.tables.timesheets.sheet.pdfKey).not.toBeNull());
    expect(api.files.get(api.tables.timesheets.sheet.pdfKey).toString()).toContain('Chen Wei');
  });

  test('stays on the device when the timesheet was changed on the server meanwhile', async () => {
    const {api, phone} = await signOffline();
    await tap('Share or save');
    await tap('Back');

    await editAsManager(api);
    await setConnected(phone, true);
    await tap('Open the signed copy');
    await tap('Share or save');

    const [customerFile, keptFile] = phone.shared;
    expect(keptFile).toEqual(customerFile);
    expect(keptFile.bytes.toString()).toContain('Chen Wei');
  });

  test('is not attached while the approver’s signature is missing from the cache', async () => {
    const firm = await seedTimesheet(2);
    delete firm.api.tables.signatures.approved_by;
    const {api} = await openCustomerPad(firm);

    await tap('Accept');
    await waitFor(() => expect(api.tables.timesheets.sheet.status).toBe('customer_signed'));
    await flushPromises();

    expect(api.tables.timesheets.sheet.pdfKey).toBeNull();
  });

  test('is not attached by a user who did not capture the customer’s signature', async () => {
    const firm = await seedTimesheet(3);
    await openTimesheet(firm, 'tom');

    await tap('Open final PDF');
    await tap('Share or save');
    await flushPromises();

    expect(firm.api.tables.timesheets.sheet.pdfKey).toBeNull();
  });

  test('opens from the history after it is superseded', async () => {
    const firm = await seedTimesheet(3);
    const pdfKey = firm.api.as('amira').upload(fakePdf('revision 1'));
    await firm.api.as('amira').put('timesheets', {id: 'sheet', pdfKey});
    await editAsManager(firm.api);
    const phone = await openTimesheet(firm, 'joel');

    await tap(/^History/);
    await tap('Open the PDF of revision 1');
    await tap('Share or save');

    expect(phone.shared).toEqual([
      {fileName: 'Timesheet-MS-014-20250301-HEET-r1.pdf', bytes: fakePdf('revision 1')},
    ]);
  });
});

describe('a customer signature that the server does not accept', () => {
  async function shareSignedCopy(phone) {
    await tap(/^View the signed copy/);
    await tap('Share or save');
    return phone.shared[0].bytes.toString();
  }

  test('opens from its notice after a conflict', async () => {
    const {api, phone} = await signOffline();

    await editAsManager(api);
    await setConnected(phone, true);
    await tap(/needs attention/);
    await tap(/MS-014/);

    expect(await shareSignedCopy(phone)).toContain('Chen Wei');
  });

  test('opens from the Sync screen after the user’s assignment was removed', async () => {
    const {api, phone} = await signOffline();

    await setAssignees(api, ['joel']);
    await setConnected(phone, true);
    await tap(/needs attention/);

    expect(screen.getByText(/^Ask a manager to assign you/)).toBeOnTheScreen();
    expect(await shareSignedCopy(phone)).toContain('Chen Wei');
  });
});

describe('the preview', () => {
  test('cannot be shared before the preparer signs', async () => {
    await openTimesheet(await seedTimesheet(0));

    await tap(/^Preview PDF/);
    await flushPromises();

    expect(screen.getByRole('button', {name: 'Share or save'})).toBeDisabled();
    expect(screen.getByText(/^The preparer must sign/)).toBeOnTheScreen();
  });

  test('deletes its temporary file when it closes', async () => {
    const phone = await openTimesheet(await seedTimesheet(1));
    await tap(/^Preview PDF/);
    await waitFor(() => expect(phone.temporary.size).toBe(1));

    await tap('Back');

    await waitFor(() => expect(phone.temporary.size).toBe(0));
  });
});

test('the preparer reads the project’s current details after a rename', async () => {
  const firm = await seedTimesheet(0);
  await firm.api.as('tom').put('projects', {id: 'harbour', client: 'Gulf Ports Ltd'});
  await openTimesheet(firm);

  await tap('Read and sign');

  expect(await screen.findByText('Gulf Ports Ltd')).toBeOnTheScreen();
});

test('the approver sees that an entry’s report was reopened', async () => {
  const firm = await seedTimesheet(1);
  await firm.api.as('tom').put('reports', {id: 'report', status: 'reopened'});
  await openTimesheet(firm, 'tom');

  await tap('Read and approve');

  expect(await screen.findByText('Its report was reopened and may change')).toBeOnTheScreen();
});

test('the approver sees a report of the period that no timesheet bills', async () => {
  const firm = await seedTimesheet(1);
  await firm.api.as('joel').put('reports', aReport({id: 'late', status: 'submitted'}));
  await openTimesheet(firm, 'tom');

  await tap('Read and approve');

  expect(await screen.findByText('Joel Santos: 1 Mar 2025')).toBeOnTheScreen();
});

test('a timesheet cannot be returned without a reason', async () => {
  await openTimesheet(await seedTimesheet(1), 'tom');

  await tap('Return');
  await tap('Return timesheet');

  expect(screen.getByRole('alert')).toHaveTextContent('Give a reason.');
});

test('a manager voids a signed timesheet with a reason', async () => {
  const firm = await seedTimesheet(3);
  await openTimesheet(firm, 'tom');

  await tap('Void timesheet');
  fillForm({Reason: 'Wrong order number'});
  await confirmDialog('Void timesheet');

  expect(await screen.findByText('Voided by a manager')).toBeOnTheScreen();
  await flushPromises();
  expect(firm.api.tables.timesheets.sheet).toMatchObject({
    status: 'void',
    statusReason: 'Wrong order number',
  });
});
