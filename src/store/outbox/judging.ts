import {
  conflict,
  judgeWrite,
  recordFacts,
  signaturesOn,
  type AnyRecord,
  type Change,
  type Facts,
  type RecordOf,
  type Timesheet,
  type WritableEntity,
} from '@leadline/domain';
import {lightFormat} from 'date-fns/lightFormat';
import {serverNow, type Context} from '../context';
import {selectActor, selectFirm, selectTable} from '../selectors';
import type {RootState} from '../state';
import type {OwnVersions} from './ownVersions';
import {recordKey, type Deed, type OutboxItem, type SignedCopy, type Subject} from './types';

/**
 * The fields to set, laid over the record as it stands. `version` is the one that the user was
 * looking at: give it whenever they may have been looking for a while.
 */
export type Edit<E extends WritableEntity> = Partial<RecordOf<E>> & {
  id: string;
  clearsSignatureIds?: string[];
};

export const localFacts = (state: RootState): Facts => ({
  ...recordFacts(entity => selectTable(state, entity)),
  // Only the server knows these.
  wasRemoved: async () => false,
  hasUploaded: async () => true,
});

export function newItem({device, ledger}: Context, subject: Subject, deed: Deed): OutboxItem {
  const id = device.crypto.randomId();
  const item = {...subject, id, idempotencyKey: id, deed, attempts: 0, dependsOn: []};
  if (subject.entity !== 'reports' && subject.entity !== 'expenses') {
    return item;
  }
  const project = ledger.stored().cache.tables.projects[subject.record.projectId];
  return {...item, projectVersion: project?.version ?? 0};
}

function signedCopyIn(changes: Change[]): SignedCopy | undefined {
  for (const change of changes) {
    if (change.op === 'put' && change.signatures) {
      const sheet = change.record as Timesheet;
      return {sheet, signatures: signaturesOn(sheet, change.signatures)};
    }
  }
  return undefined;
}

/** Sending a cached `role` or `active` would undo another administrator's change to it. */
function listUnchangedAccessFields(previous: AnyRecord | undefined, record: AnyRecord) {
  if (!previous || !('active' in previous) || !('active' in record)) {
    return undefined;
  }
  return (['role', 'active'] as const).filter(name => previous[name] === record[name]);
}

/** Validates `edit` with the domain rules and local data. `item` is absent if nothing changes. */
export async function validateEdit<E extends WritableEntity>(
  context: Context,
  ownVersions: OwnVersions,
  entity: E,
  edit: Edit<E>,
): Promise<{record: RecordOf<E>; item?: OutboxItem}> {
  const {crypto} = context.device;
  const state = context.ledger.store.getState();
  const key = recordKey(entity, edit.id);
  const current: RecordOf<E> | undefined = selectTable(state, entity)[edit.id];
  const currentVersion = current?.version ?? 0;
  const baseVersion = Math.min(
    currentVersion,
    ownVersions.latestFrom(key, edit.version ?? currentVersion),
  );
  // `updatedAt` must be later than that of `current`, even if the device clock is wrong.
  const earliestTime = current ? Date.parse(current.updatedAt) + 1 : 0;
  const now = new Date(Math.max(serverNow(context), earliestTime)).toISOString();

  const body = {...current, ...edit, baseVersion, updatedAt: now};
  const result = await judgeWrite(entity, edit.id, body, {
    actor: selectActor(state),
    facts: localFacts(state),
    firm: selectFirm(state),
    now,
    today: lightFormat(context.now(), 'yyyy-MM-dd'),
    sha256: text => crypto.sha256(text),
    newId: () => crypto.randomId(),
  });
  const record = {...result.record, version: baseVersion};
  const [change] = result.changes;
  if (change?.op !== 'put') {
    // After a partial pull a sheet can lack its signatures, and returning it would then do nothing.
    if ('status' in edit && 'status' in record && edit.status && edit.status !== record.status) {
      throw conflict('timesheet_changed');
    }
    return {record};
  }
  const item = newItem(context, {entity, record} as Subject, change.event);
  const {clearsSignatureIds} = edit;
  const omittedFields = listUnchangedAccessFields(current, result.record);
  const signedCopy = signedCopyIn(result.changes);
  return {record, item: {...item, clearsSignatureIds, omittedFields, signedCopy}};
}
