import {newJpeg} from '../support/files';
import {admin, anonymous, owner} from '../support/firm';
import {Person} from '../support/person';
import {newExpense, newUser, unique} from '../support/records';
import {crewedProject} from './callers';
import {crewedSheet, SUBJECTS} from './subjects';
import {WRITES} from './writes';

async function receipt() {
  const key = await owner.uploadReceipt();
  await owner.save(newExpense(await crewedProject(), {status: 'submitted', receiptKeys: [key]}));
  return key;
}

async function finalSheet() {
  const {sheet, clearsSignatureIds} = await crewedSheet('customer_signed');
  return {...(await owner.save(sheet, {pdfKey: await owner.uploadPdf()})), clearsSignatureIds};
}

const FILES = {
  'on no record': () => owner.uploadReceipt(),
  'a receipt': receipt,
  'a thumbnail': async () => `${await receipt()}?size=thumb`,
  'a signature': async () => (await SUBJECTS.signatures()).imageKey,
  'a final PDF': async () => (await finalSheet()).pdfKey,
  async 'a superseded PDF'() {
    const final = await finalSheet();
    await owner.save(final, {workSummary: 'Rewritten'});
    return final.pdfKey;
  },
};

const login = ({email = 'nobody@example.com', password = 'unknown'}) =>
  anonymous.post('/auth/login', {email, password});

/** Routes that need a caller's own secrets or a file, by how the caller uses them. */
const OWN_WAYS = {
  'POST /auth/login': login,
  'POST /auth/refresh': ({refreshToken = 'unknown'}) =>
    anonymous.post('/auth/refresh', {refreshToken}),
  async 'POST /auth/logout'(caller) {
    const {accessToken = caller.accessToken} = (await login(caller)).body;
    return Object.assign(new Person(), {accessToken}).post('/auth/logout');
  },
  async 'POST /auth/password'(caller) {
    const change = {
      currentPassword: caller.password ?? 'unknown',
      newPassword: `password ${unique()}`,
    };
    const reply = await caller.post('/auth/password', change);
    caller.password = reply.status === 204 ? change.newPassword : caller.password;
    return reply;
  },
  'POST /batch': caller => caller.post('/batch', {calls: []}),
  'POST /media': async caller => caller.upload(await newJpeg(), 'image/jpeg'),
};

async function pathFor(pattern, state) {
  const [, entity] = pattern.split('/');
  if (pattern.endsWith('password-reset')) {
    return pattern.replace('{id}', (await admin.save(newUser())).id);
  }
  if (pattern.includes('{id}')) {
    return pattern.replace('{id}', (await SUBJECTS[entity](state)).id);
  }
  return pattern.includes('{key}') ? pattern.replace('{key}', await FILES[state]()) : pattern;
}

/** Sets the scene for a row of the table. The result makes its call for a caller, in a given way. */
export async function arrange(route, what) {
  const [method, pattern] = route.split(' ');
  if (route in OWN_WAYS) {
    return OWN_WAYS[route];
  }
  if (method !== 'PUT') {
    const path = await pathFor(pattern, what);
    return (caller, send) => send(caller, {method, path});
  }
  const [, entity] = pattern.split('/');
  const recordFrom = await WRITES[entity][what](entity);
  return async (caller, send) => {
    const record = await recordFrom(caller);
    const body = {baseVersion: record.version, ...record};
    return send(caller, {method, path: pattern.replace('{id}', record.id), body});
  };
}
