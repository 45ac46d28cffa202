import {admin} from './firm';
import {writeOf} from './person';

/** A last page's cursor, which moves whenever any record is stored or removed. */
export const syncClock = async () => (await admin.pull('deletion-requests')).cursor;

/** Sends a write that must store nothing, and gives its reply. */
export async function attempt(person, record, changes?) {
  const before = await syncClock();
  const {status, body} = await person.send(writeOf(record, changes));
  expect({status, stored: (await syncClock()) !== before}).toEqual({status, stored: false});
  return {status, body};
}

/** Sends each `[person, record, changes]` at the same moment, and gives the replies by status. */
export async function race(...writes) {
  const replies = await Promise.all(
    writes.map(([person, record, changes]) => person.send(writeOf(record, changes))),
  );
  return replies.sort((a, b) => a.status - b.status);
}

export const refusal = (status, details = {}) => ({
  status,
  body: {code: expect.any(String), message: expect.any(String), ...details},
});

export const FORBIDDEN = refusal(403);
export const NOT_FOUND = refusal(404);
export const SIGNED_OUT = refusal(401, {code: 'signed_out'});

export const errorAt = (field, words = /\w/) =>
  refusal(422, {fields: {[field]: expect.stringMatching(words)}});

export const conflictWith = record => refusal(409, {record});
