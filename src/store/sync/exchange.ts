import {Limits, Refusal, type BatchCall, type BatchReply} from '@leadline/domain';
import {TIMEOUT_MS} from '../../services/api';
import {serverNow, type Context} from '../context';
import {itemsToSend} from '../outbox/order';
import type {OwnVersions} from '../outbox/ownVersions';
import type {OutboxItem} from '../outbox/types';
import {linkChanged} from '../slices/link';
import {writesRetried, writesSent} from '../slices/outbox';
import {buildErasureActions} from './erasure';
import {bufferAndStorePages} from './pageBuffer';
import {MAX_PULL_CALLS, parsePullReplies, planPull, type PullProgress} from './pull';
import {
  buildAcceptanceActions,
  buildWriteCalls,
  classifyReplies,
  fitInBatch,
  isAboutTheWrite,
  refusalActions,
} from './push';
import {noticeMissing} from './recovery';

export const LONGEST_TIMEOUT_MS = 16 * TIMEOUT_MS;

// Every batch includes a pull, because only a pull in the same batch omits the written records.
const MAX_WRITES_PER_BATCH = Limits.batchCalls - MAX_PULL_CALLS;

/** The server answered, but could not finish some of the calls. */
export class PartlyFailed extends Error {}

/** Returns a function that pushes the sendable outbox items and pulls changes, in shared batches. */
export function createExchange(context: Context, ownVersions: OwnVersions) {
  const {api, ledger, device, now} = context;
  // A response has no progress events, so the timeout doubles after each failure.
  let timeoutMs = TIMEOUT_MS;
  const reuploadedIds = new Set<string>();

  async function sendBatch(calls: BatchCall[]): Promise<BatchReply[]> {
    const isFirstPull = ledger.stored().session.lastSyncedAt === null;
    try {
      return await api.batch(calls, isFirstPull ? Math.max(timeoutMs, 4 * TIMEOUT_MS) : timeoutMs);
    } catch (error) {
      timeoutMs = Math.min(timeoutMs * 2, LONGEST_TIMEOUT_MS);
      throw error;
    }
  }

  /** Returns the items that failed with a retryable error. */
  async function storeWriteReplies(
    items: OutboxItem[],
    replies: BatchReply[],
  ): Promise<OutboxItem[]> {
    const {accepted, refused, failed} = classifyReplies(items, replies);
    // The server drops an upload that waits too long for its record, so send it again, once.
    const retryIds = refused.flatMap(({item, refusal}) =>
      refusal.body.code === 'file_missing' && !reuploadedIds.has(item.id) ? item.id : [],
    );
    accepted.forEach(({item, reply}) => reply && ownVersions.note(item, reply.version));
    await ledger.transact(({stored}) => [
      ...buildAcceptanceActions(accepted, stored.cache.tables),
      ...refused.flatMap(({item, refusal}) => refusalActions(item, refusal)),
      writesRetried(retryIds),
    ]);
    retryIds.forEach(id => reuploadedIds.add(id));
    return failed;
  }

  return async function exchangeRecords(): Promise<void> {
    // Probe the connection first: a write whose `attempts` is above 0 can no longer be merged.
    if (!ledger.store.getState().link.isOnline) {
      await api.me();
    }
    const failedIds = new Set<string>();
    const getReadyItems = () => {
      const {outbox, cache, session} = ledger.stored();
      return session.user.mustChangePassword ? [] : itemsToSend(outbox, cache.tables, failedIds);
    };
    let maxWriteCount = MAX_WRITES_PER_BATCH;
    let progress: PullProgress = 'more';

    while (progress === 'more' || getReadyItems().length > 0) {
      let items: OutboxItem[] = [];
      await ledger.transact(() => {
        items = fitInBatch(getReadyItems().slice(0, maxWriteCount));
        return [writesSent(items.map(item => item.id))];
      });
      const pull = planPull(ledger.stored(), serverNow(context));
      const requestTime = now();
      let replies: BatchReply[];
      try {
        replies = await sendBatch([...buildWriteCalls(items), ...pull.calls]);
      } catch (error) {
        const [firstItem] = items;
        if (!(error instanceof Refusal && isAboutTheWrite(error) && firstItem)) {
          throw error;
        }
        if (items.length > 1) {
          // The whole request was rejected, e.g. for its size: halve it to find the failing write.
          maxWriteCount = Math.ceil(items.length / 2);
        } else {
          maxWriteCount = MAX_WRITES_PER_BATCH;
          await ledger.commit(...refusalActions(firstItem, error));
        }
        continue;
      }
      const response = parsePullReplies(pull, replies.slice(items.length), now());
      ledger.store.dispatch(linkChanged({isOnline: true}));
      if (items.length > 0) {
        const failedItems = await storeWriteReplies(items, replies);
        failedItems.forEach(item => failedIds.add(item.id));
      }
      progress = response
        ? await bufferAndStorePages(context, response, requestTime, sendBatch)
        : 'failed';
    }

    if (progress === 'failed' || failedIds.size > 0) {
      throw new PartlyFailed();
    }
    timeoutMs = TIMEOUT_MS;
    await ledger.transact(state => noticeMissing(state, () => device.crypto.randomId()));
    await ledger.transact(buildErasureActions);
  };
}
