import type {Signature} from '../entities/signature';
import type {Entity, RecordOf} from '../records';

export const HISTORY_EVENTS = [
  'created',
  'edited',
  'status_changed',
  'submitted',
  'reopened',
  'approved',
  'rejected',
  'signed',
  'signatures_cleared',
  'returned',
  'voided',
  'pdf_attached',
  'role_changed',
  'deactivated',
  'reactivated',
  'password_reset',
  'password_changed',
  'erased',
] as const;

export type HistoryEvent = (typeof HISTORY_EVENTS)[number];

export interface Put<E extends Entity = Entity> {
  op: 'put';
  entity: E;
  record: RecordOf<E>;
  event: HistoryEvent;
  /** For a timesheet's history: the signatures that it holds after the change. */
  signatures?: Signature[];
}

export interface Removal<E extends Entity = Entity> {
  op: 'remove';
  entity: E;
  record: RecordOf<E>;
}

export type Change = Put | Removal;

export function put<E extends Entity>(entity: E, record: RecordOf<E>, event: HistoryEvent): Put {
  return {op: 'put', entity, record, event};
}

export function removal<E extends Entity>(entity: E, record: RecordOf<E>): Removal {
  return {op: 'remove', entity, record};
}
