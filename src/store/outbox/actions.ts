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
 * What screens do to the outbox. Each resolves once the change has reached storage, and rejects
 * with a `Refusal` or a `StorageFailure`, having changed nothing.
 */
export function outboxActions(
  context: Context,
  media: Media,
  ownVersions: OwnVersions,
  syncNow: () => Promise<void>,
) {
  const {ledger} = context;

  const queued = (item: OutboxItem) =>
    writeQueued({item, isOnServer: item.record.id in ledger.stored().cache.tables[item.entity]});

  async function changeAndSync(decide: Parameters<typeof ledger.transact>[0]) {
    await ledger.transact(decide);
    void syncNow();
  }

  // A file left behind now goes at the next sync.
  const dropUnusedFiles = () => media.removeUnusedFiles().catch(() => {});

  return {
    async save<E extends WritableEntity>(entity: E, edit: Edit<E>): Promise<RecordOf<E>> {
      let saved!: RecordOf<E>;
      await changeAndSync(async state => {
        const {record, item} = await validateEdit(context, ownVersions, entity, edit);
        saved = record;
        const actions = item
          ? buildQueueActions(state, item)
          : buildRetryActions(state, recordKey(entity, edit.id));
        if ((item?.entity === 'reports' || item?.entity === 'expenses') && isAuthoring(item)) {
          actions.push(choicesUsed(item.record));
        }
        return actions;
      });
      media.release(mediaKeysOf(saved));
      return saved;
    },

    /**
     * Queues `edits` in one storage write, and returns the refusals of those that it left out.
     * All are validated against the same state, so no edit may depend on another.
     */
    async saveBatch<E extends WritableEntity>(entity: E, edits: Edit<E>[]): Promise<Refusal[]> {
      const refusals: Refusal[] = [];
      await changeAndSync(async state => {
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

    /** Whether the rules would let `save` through. */
    canSave: <E extends WritableEntity>(entity: E, edit: Edit<E>): Promise<boolean> =>
      validateEdit(context, ownVersions, entity, edit).then(
        () => true,
        () => false,
      ),

    async deleteDraft(entity: WritableEntity, id: string): Promise<void> {
      await changeAndSync(async state => {
        const facts = localFacts(state);
        const removals = await judgeDelete(entity, id, {actor: selectActor(state), facts});
        return removals.map(({record}) =>
          queued(newItem(context, {entity, record} as Subject, 'deleted')),
        );
      });
      await dropUnusedFiles();
    },

    /** Deletes the files that a closed form had added, unless stored data refers to them. */
    async releaseFiles(mediaKeys: string[]): Promise<void> {
      media.release(mediaKeys);
      await dropUnusedFiles();
    },

    retry: (itemIds: string[]) => changeAndSync(() => [writesRetried(itemIds)]),

    /** Gives up a refused item, with what `withFollowers` says was built on it. */
    async discard(itemId: string): Promise<void> {
      await changeAndSync(() => [writeDiscarded(itemId)]);
      await dropUnusedFiles();
    },

    async dismissNotices(noticeIds: string[]): Promise<void> {
      await ledger.commit(noticesDismissed(noticeIds));
      await dropUnusedFiles();
    },

    /** Queues the records of the `missing` notices for a restored server. */
    resendMissing: () =>
      changeAndSync(state => {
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
          // The server took these once, so their project was open when they were saved.
          return {...item, projectVersion: 0};
        });
        return [...items.map(queued), noticesDismissed(missing.map(notice => notice.id))];
      }),
  };
}
