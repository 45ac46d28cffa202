import {
  judgeDelete,
  mediaKeysOf,
  Refusal,
  type RecordOf,
  type WritableEntity,
} from '@leadline/domain';
import type {Context} from '../context';
import type {Media} from '../media';
import {selectActor} from '../selectors';
import {choicesUsed} from '../slices/forms';
import {noticesDismissed, writeDiscarded, writeQueued, writesRetried} from '../slices/outbox';
import {inSendingOrder, resendable} from '../sync/recovery';
import {validateEdit, localFacts, newItem, type Edit} from './judging';
import type {OwnVersions} from './ownVersions';
import {buildQueueActions, buildRetryActions} from './refusedWrites';
import {keyOf, recordKey, type OutboxItem, type Subject} from './types';

const isAuthoring = ({deed}: OutboxItem) =>
  deed === 'created' || deed === 'edited' || deed === 'submitted';

/**
 * The outbox operations. Each resolves once its change is stored, or rejects with a `Refusal` or a
 * `StorageFailure` and changes nothing.
 */
export function createOutboxActions(
  context: Context,
  media: Media,
  ownVersions: OwnVersions,
  syncNow: () => Promise<void>,
) {
  const {device, ledger} = context;

  const buildQueueAction = (item: OutboxItem) =>
    writeQueued({item, isOnServer: item.record.id in ledger.stored().cache.tables[item.entity]});

  async function commitAndSync(buildActions: Parameters<typeof ledger.transact>[0]) {
    await ledger.transact(buildActions);
    // Serialising and compressing the push would delay the confirmation on screen.
    void device.waitForIdle().then(syncNow);
  }

  // The next sync retries this after a failure.
  const removeUnusedFiles = () => media.removeUnusedFiles().catch(() => {});

  return {
    async save<E extends WritableEntity>(entity: E, edit: Edit<E>): Promise<RecordOf<E>> {
      let savedRecord!: RecordOf<E>;
      await commitAndSync(async state => {
        const {record, item} = await validateEdit(context, ownVersions, entity, edit);
        savedRecord = record;
        const actions = item
          ? buildQueueActions(state, item)
          : buildRetryActions(state, recordKey(entity, edit.id));
        if ((item?.entity === 'reports' || item?.entity === 'expenses') && isAuthoring(item)) {
          actions.push(choicesUsed(item.record));
        }
        return actions;
      });
      media.release(mediaKeysOf(savedRecord));
      return savedRecord;
    },

    /**
     * Queues `edits` in one storage write, and returns the refusals of those that it left out.
     * All are validated against the same state, so no edit may depend on another.
     */
    async saveBatch<E extends WritableEntity>(entity: E, edits: Edit<E>[]): Promise<Refusal[]> {
      const refusals: Refusal[] = [];
      await commitAndSync(async state => {
        const items: (OutboxItem | undefined)[] = [];
        for (const edit of edits) {
          try {
            const {item} = await validateEdit(context, ownVersions, entity, edit);
            items.push(item);
          } catch (error) {
            if (!(error instanceof Refusal)) {
              throw error;
            }
            refusals.push(error);
          }
        }
        return items.flatMap(item => (item ? buildQueueActions(state, item) : []));
      });
      return refusals;
    },

    /** Whether `edit` passes the validation in `save`. */
    canSave: <E extends WritableEntity>(entity: E, edit: Edit<E>): Promise<boolean> =>
      validateEdit(context, ownVersions, entity, edit).then(
        () => true,
        () => false,
      ),

    async deleteDraft(entity: WritableEntity, id: string): Promise<void> {
      await commitAndSync(async state => {
        const facts = localFacts(state);
        const removals = await judgeDelete(entity, id, {actor: selectActor(state), facts});
        return removals.map(({record}) =>
          buildQueueAction(newItem(context, {entity, record} as Subject, 'deleted')),
        );
      });
      await removeUnusedFiles();
    },

    /** Deletes the files that a closed form had added, unless stored data refers to them. */
    async releaseFiles(mediaKeys: string[]): Promise<void> {
      media.release(mediaKeys);
      await removeUnusedFiles();
    },

    retry: (itemIds: string[]) => commitAndSync(() => [writesRetried(itemIds)]),

    /** Removes the refused item `itemId` and the items that depend on it. */
    async discard(itemId: string): Promise<void> {
      await commitAndSync(() => [writeDiscarded(itemId)]);
      await removeUnusedFiles();
    },

    async dismissNotices(noticeIds: string[]): Promise<void> {
      await ledger.commit(noticesDismissed(noticeIds));
      await removeUnusedFiles();
    },

    /** Queues the records of the `missing` notices for a restored server. */
    resendMissing: () =>
      commitAndSync(state => {
        const {outbox, cache} = state.stored;
        // A queued write is newer than the notice's copy and must not be overwritten by it.
        const queuedKeys = new Set(outbox.items.map(keyOf));
        const missing = outbox.notices.filter(
          notice => notice.kind === 'missing' && !queuedKeys.has(keyOf(notice)),
        );
        const items = inSendingOrder(missing).map(notice => {
          const version = notice.kept?.version ?? 0;
          const record = {...resendable(notice, cache.tables, selectActor(state)), version};
          const item = newItem(context, {entity: notice.entity, record} as Subject, 'resent');
          // The server accepted this record before, so its project was open when it was saved.
          return {...item, projectVersion: 0};
        });
        return [...items.map(buildQueueAction), noticesDismissed(missing.map(notice => notice.id))];
      }),
  };
}
