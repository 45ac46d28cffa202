import {fakePng} from '../fakeDevice';

// Writes to the records of `createFirm` that reach the fake API from another user's device.

export function buildSignature({id: timesheetId, contentHash, revision}, fields) {
  return {timesheetId, contentHash, revision, signerName: 'Signer', ...fields};
}

/** Signs the timesheet `sheet`. The signature's id is `role`. */
export function signOnServer(api, userId: string, role: string, fields = {}) {
  const imageKey = api.as(userId).upload(fakePng(role));
  const signature = buildSignature(api.tables.timesheets.sheet, {id: role, role, imageKey});
  return api.as(userId).put('signatures', {...signature, ...fields});
}

export const setRole = (api, id: string, role: string) => api.as('helen').put('users', {id, role});

export const setAssignees = (api, assigneeIds: string[]) =>
  api.as('priya').put('projects', {id: 'harbour', assigneeIds});
