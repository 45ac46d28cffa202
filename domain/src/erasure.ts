import type {CardApplication} from './entities/cardApplication';
import {isUnsignedDraft, type Timesheet} from './entities/timesheet';
import {encodeContent} from './entities/timesheetContent';
import {FORMER_STAFF_NAME, type User} from './entities/user';
import {redactorsFor, type Identity, type Redact} from './erasureText';
import {Limits} from './limits';
import type {Entity, RecordOf} from './records';
import {put, removal, type Change} from './writing/change';

interface ErasureSubject {
  userId: string;
  /** Every version of the person's account and of their card applications. */
  accounts: User[];
  applications: CardApplication[];
  /** Everyone's account as it is now. */
  users: User[];
  now: string;
  sha256(text: string): string;
}

export interface Erasure {
  /** A record is touched only if it holds one of these, or the person's id. */
  identity: Identity;
  /** What a version in the history becomes. */
  scrub<E extends Entity>(entity: E, record: RecordOf<E>): RecordOf<E>;
  /** The change to a stored `record`, if any. A removal also deletes its history. */
  getChange<E extends Entity>(entity: E, record: RecordOf<E>): Change | undefined;
}

interface Scrubbing extends Pick<ErasureSubject, 'sha256'> {
  userId?: string;
  /** The redactor for a text of this person's. */
  redactorOf(ownerId?: string): Redact;
}

const removalRules: {[E in Entity]?: (record: RecordOf<E>, userId: string) => boolean} = {
  reports: ({authorId, status}, id) => authorId === id && status === 'draft',
  expenses: ({userId, status}, id) => userId === id && ['draft', 'rejected'].includes(status),
  'card-applications': ({userId}, id) => userId === id,
  timesheets: (sheet, id) => sheet.ownerId === id && isUnsignedDraft(sheet),
};

/** True when erasing `userId` deletes `record` rather than redacting it. */
export function isRemovedByErasure<E extends Entity>(
  entity: E,
  record: RecordOf<E>,
  userId: string,
): boolean {
  return removalRules[entity]?.(record, userId) ?? false;
}

function redacted<R>(record: R, redact: Redact, fields: {[K in keyof R]?: 'name' | 'text'}): R {
  const texts = Object.entries(fields).map(([key, kind]) => {
    const value = record[key as keyof R];
    const longest = kind === 'name' ? Limits.nameLength : Limits.textLength;
    return [key, typeof value === 'string' ? redact(value, longest) : value];
  });
  return {...record, ...Object.fromEntries(texts)};
}

const PLACE = {client: 'name', site: 'name', location: 'name'} as const;

/** A signed revision is a billing record and stays whole. */
function scrubTimesheet(sheet: Timesheet, {userId, redactorOf, sha256}: Scrubbing): Timesheet {
  if (sheet.status !== 'draft' && sheet.status !== 'void') {
    return sheet;
  }
  const scrubbed = {
    ...redacted(sheet, redactorOf(sheet.ownerId), {
      workSummary: 'text',
      statusReason: 'text',
      clientReference: 'name',
    }),
    heading: redacted(sheet.heading, redactorOf(), {projectName: 'name', ...PLACE}),
    entries: sheet.entries.map(entry => ({
      ...redacted(entry, redactorOf(entry.personId), {summary: 'text'}),
      personName: entry.personId === userId ? FORMER_STAFF_NAME : entry.personName,
    })),
  };
  return {...scrubbed, contentHash: sha256(encodeContent(scrubbed))};
}

const scrubbers: {[E in Entity]?: (record: RecordOf<E>, scrubbing: Scrubbing) => RecordOf<E>} = {
  users: (user, {userId}) =>
    user.id === userId ? {...user, name: FORMER_STAFF_NAME, email: null} : user,
  projects: (project, {redactorOf}) => redacted(project, redactorOf(), {name: 'name', ...PLACE}),
  reports: (report, {redactorOf}) =>
    redacted(report, redactorOf(report.authorId), {
      description: 'text',
      workSummary: 'text',
      recommendations: 'text',
      conditions: 'name',
    }),
  expenses: (expense, {redactorOf}) =>
    redacted(expense, redactorOf(expense.userId), {description: 'text', rejectReason: 'text'}),
  'card-applications': (application, {redactorOf}) =>
    redacted(application, redactorOf(), {justification: 'text', adminNote: 'text'}),
  timesheets: scrubTimesheet,
};

const distinct = (values: (string | null | undefined)[]) => [
  ...new Set(values.flatMap(value => value ?? [])),
];

/** Removes an already erased `identity` from a colleague's record. */
export function scrubIdentity<E extends Entity>(
  entity: E,
  record: RecordOf<E>,
  {identity, users, sha256}: Pick<ErasureSubject, 'users' | 'sha256'> & {identity: Identity},
): RecordOf<E> {
  const emails = identity.emails.filter(email => !users.some(user => user.email === email));
  const {others} = redactorsFor({...identity, emails}, distinct(users.map(user => user.name)));
  return scrubbers[entity]?.(record, {sha256, redactorOf: () => others}) ?? record;
}

/** Decides what completing a deletion request does to records. It stores nothing itself. */
export function planErasure(subject: ErasureSubject): Erasure {
  const {userId, accounts, applications, now} = subject;
  const colleagues = subject.users.filter(user => user.id !== userId);
  const identity = {
    names: distinct(accounts.map(account => account.name)),
    emails: distinct(accounts.map(account => account.email)).filter(
      email => !colleagues.some(colleague => colleague.email === email),
    ),
    registrations: distinct(applications.map(application => application.vehicleReg)),
  };
  const {own, others} = redactorsFor(identity, distinct(colleagues.map(user => user.name)));
  const scrubbing: Scrubbing = {...subject, redactorOf: id => (id === userId ? own : others)};
  const scrub: Erasure['scrub'] = (entity, record) =>
    scrubbers[entity]?.(record, scrubbing) ?? record;

  return {
    identity,
    scrub,
    getChange(entity, record) {
      if (isRemovedByErasure(entity, record, userId)) {
        return removal(entity, record);
      }
      const scrubbed = scrub(entity, record);
      if (JSON.stringify(scrubbed) === JSON.stringify(record)) {
        return undefined;
      }
      // A newer `updatedAt` wins the conflict with a queued edit that has the unredacted text.
      const next = {...scrubbed, version: record.version + 1, updatedAt: now};
      return put(entity, entity === 'users' ? {...next, active: false} : next, 'erased');
    },
  };
}
