import {SIGNATURE_ROLES} from '@leadline/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {fakePng} from '../fakeDevice';
import {tap} from '../setup/tap';
import {aReport, aTimesheet, createFirm} from '../support/firm';
import {signOnServer} from '../support/remoteEdits';
import {launchAppAs} from '../support/renderApp';

const SIGNERS = {
  prepared_by: {userId: 'amira', signerName: 'Amira Haddad'},
  approved_by: {userId: 'tom', signerName: 'Tom Berg'},
  customer: {userId: 'amira', signerName: 'Chen Wei'},
};

export const DRAWING = {
  pngBase64: fakePng('drawn').toString('base64'),
  strokes: [
    [
      {x: 20, y: 80},
      {x: 140, y: 60},
    ],
  ],
};

export function signTimesheet(api, role) {
  const {userId, signerName} = SIGNERS[role];
  return signOnServer(api, userId, role, {signerName});
}

/** Amira's timesheet `sheet`, with one 8-hour entry from the report `report`. */
export async function seedTimesheet(signatureCount: number) {
  const firm = await createFirm();
  const {api} = firm;
  const {date, hours, workSummary} = await api
    .as('amira')
    .put('reports', aReport({status: 'submitted'}));
  const entries = [{reportId: 'report', date, hours, summary: workSummary}];
  await api.as('amira').put('timesheets', aTimesheet({entries}));
  for (const role of SIGNATURE_ROLES.slice(0, signatureCount)) {
    await signTimesheet(api, role);
  }
  return firm;
}

export async function openList(firm, userId = 'amira') {
  const phone = await launchAppAs(firm.api, firm[userId]);
  fireEvent.press(screen.getByLabelText('Timesheets'));
  return phone;
}

export async function openTimesheet(firm, userId = 'amira') {
  const phone = await openList(firm, userId);
  await tap(/MS-014-20250301-HEET/);
  return phone;
}

export async function openPad(action: string) {
  await tap(action);
  await tap('Continue to sign');
  const layout = {width: 350, height: 400};
  fireEvent(screen.getByLabelText(/^Signature pad/), 'layout', {nativeEvent: {layout}});
}
