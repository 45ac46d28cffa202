import type {
  AnyRecord,
  HistoryEvent,
  RecordOf,
  RefusalBody,
  Signature,
  Timesheet,
  WritableEntity,
} from '@leadline/domain';

/** A record with its entity, so that checking the one narrows the other. */
export type Subject = {[E in WritableEntity]: {entity: E; record: RecordOf<E>}}[WritableEntity];

export type Reason = Pick<RefusalBody, 'code' | 'message' | 'fields'>;

/** A timesheet as it was signed here, which outlasts whatever happens to it ashore. */
export interface SignedCopy {
  sheet: Timesheet;
  signatures: Signature[];
}

/** What the user did. */
export type Deed = HistoryEvent | 'deleted' | 'resent';

/** One write. Its record is what screens show, with the `version` that the write started from. */
export type OutboxItem = Subject & {
  id: string;
  idempotencyKey: string;
  deed: Deed;
  /** Once above zero, the server may hold the write, so it can no longer be altered. */
  attempts: number;
  /** Earlier items that must succeed first. */
  dependsOn: string[];
  projectVersion?: number;
  clearsSignatureIds?: string[];
  /** Fields of `record` that the request leaves out, so that the server keeps its own values. */
  omittedFields?: string[];
  signedCopy?: SignedCopy;
  /** Set while the item is stopped. */
  refusal?: Reason;
};

/**
 * A version that did not stay, kept as `record` until the user dismisses it.
 * - `lost`: the user's write lost to the server's record.
 * - `replaced`: the user's write won, over a version that they had not seen.
 * - `missing`: the server was restored from a backup that lacks it.
 */
export type Notice = Subject & {
  id: string;
  kind: 'lost' | 'replaced' | 'missing';
  /** What stands in its place, of the same entity. */
  kept?: AnyRecord;
  deed?: Deed;
  reason?: Reason;
  signedCopy?: SignedCopy;
};

/** Everything of which this device may hold the only copy. It outlives a sign-out. */
export interface Outbox {
  items: OutboxItem[];
  notices: Notice[];
  /** Files of waiting items that the server already has. */
  uploadedKeys: string[];
  /** After a restore: the user's own records, until a full pull shows which the server lacks. */
  toVerify: Subject[];
}

export const recordKey = (entity: string, id: string) => `${entity}/${id}`;

export const keyOf = ({entity, record}: Subject) => recordKey(entity, record.id);

const CONTENT_EVENTS: Deed[] = ['created', 'edited', 'submitted', 'signatures_cleared', 'resent'];

/** Whether the server stores the text of `item.record`. From a decision it takes only the status. */
export function isContentWrite(item: OutboxItem): boolean {
  return (
    item.entity === 'projects' || item.entity === 'users' || CONTENT_EVENTS.includes(item.deed)
  );
}
