import {
  SIGNATURE_ROLES,
  type Actor,
  type AnyRecord,
  type RecordOf,
  type Tables,
  type WritableEntity,
} from '@leadline/domain';
import type {UnknownAction} from '@reduxjs/toolkit';
import {isArchived} from '../archive';
import {getEditableRecord} from '../outbox/overlay';
import {keyOf, type Notice, type Subject} from '../outbox/types';
import {selectActor} from '../selectors';
import {noticesAdded, toVerifyChanged} from '../slices/outbox';
import type {RootState} from '../state';

// A server restored from a backup has forgotten what came after it. Each device still holds its
// user's share of that, and offers to send it again.

/** In the order that they must be sent. */
const authorOf: {[E in WritableEntity]?: (record: RecordOf<E>) => string} = {
  projects: project => project.createdBy,
  reports: report => report.authorId,
  expenses: expense => expense.userId,
  'card-applications': application => application.userId,
  timesheets: sheet => sheet.ownerId,
  signatures: signature => signature.capturedById,
  'deletion-requests': request => request.userId,
};

const OWNED_ENTITIES = Object.keys(authorOf) as WritableEntity[];

function ownRecords<E extends WritableEntity>(entity: E, tables: Tables, userId: string) {
  return Object.values<RecordOf<E>>(tables[entity])
    .filter(record => authorOf[entity]?.(record) === userId)
    .map(record => ({entity, record}) as Subject);
}

/** Sets the user's own records aside, if the server is not the one that they came from. */
export function setAsideIfRestored(
  {stored}: RootState,
  epoch: string | undefined,
): UnknownAction[] {
  const {cache, outbox, session} = stored;
  if (!epoch || !cache.epoch || epoch === cache.epoch) {
    return [];
  }
  const own = OWNED_ENTITIES.flatMap(entity => ownRecords(entity, cache.tables, session.user.id));
  const byKey = new Map([...own, ...outbox.toVerify].map(subject => [keyOf(subject), subject]));
  return [toVerifyChanged([...byKey.values()])];
}

/** After a full pull: a notice for each record set aside that the server lacks or has older. */
export function noticeMissing(state: RootState, newId: () => string): UnknownAction[] {
  const {tables, horizon} = state.stored.cache;
  const {toVerify} = state.stored.outbox;
  const {role, mustChangePassword} = state.stored.session.user;
  if (toVerify.length === 0 || !horizon || role === 'none' || mustChangePassword) {
    return [];
  }
  const actor = selectActor(state);
  const notices = toVerify.flatMap((subject): Notice | [] => {
    const {entity, record} = subject;
    const kept = tables[entity][record.id];
    const isMissing = kept
      ? kept.updatedAt < record.updatedAt && getEditableRecord(subject, tables, actor)
      : !isArchived(entity, record, tables, horizon);
    return isMissing ? {...subject, id: newId(), kind: 'missing', kept} : [];
  });
  return [toVerifyChanged([]), noticesAdded(notices)];
}

/** The record as its owner may send it: other people's decisions on it must be made again. */
export function resendable(subject: Subject, tables: Tables, actor: Actor): AnyRecord {
  const {entity, record} = subject;
  const editable = getEditableRecord(subject, tables, actor) ?? record;
  if (entity === 'signatures') {
    return {...record, revision: tables.timesheets[record.timesheetId]?.revision ?? 1};
  }
  const wasSubmitted =
    (entity === 'reports' || entity === 'expenses') &&
    (record.status === 'submitted' || record.status === 'approved');
  return wasSubmitted ? ({...editable, status: 'submitted'} as AnyRecord) : editable;
}

export function inSendingOrder(notices: Notice[]): Notice[] {
  const rank = ({entity, record}: Subject) =>
    OWNED_ENTITIES.indexOf(entity) * SIGNATURE_ROLES.length +
    (entity === 'signatures' ? SIGNATURE_ROLES.indexOf(record.role) : 0);
  return [...notices].sort((a, b) => rank(a) - rank(b));
}
