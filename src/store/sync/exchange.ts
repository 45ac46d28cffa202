import {Limits, Refusal, type BatchCall, type BatchReply} from '@leadline/domain';
import {TIMEOUT_MS} from '../../services/api';
import {serverNow, type Context} from '../context';
import {itemsToSend} from '../outbox/order';
import type {OwnVersions} from '../outbox/ownVersions';
import type {OutboxItem} from '../outbox/types';
import {linkChanged} from '../slices/link';
import {writesRetried, writesSent} from '../slices/outbox';
import {dismissErasedNotices} from './erasure';
import {bufferAndStorePages} from './pageBuffer';
import {MAX_PULL_CALLS, parsePullReplies, planPull, type PullProgress} from './pull';
import {
  buildAcceptanceActions,
  fitInBatch,
  isAboutTheWrite,
  refusalActions,
  sortReplies,
  writeCalls,
} from './push';
import {noticeMissing} from './recovery';

export const LONGEST_TIMEOUT_MS = 16 * TIMEOUT_MS;

// Every batch includes a pull, because only a pull in the same batch omits the written records.
const MAX_WRITES_PER_BATCH = Limits.batchCalls - MAX_PULL_CALLS;

/** The server answered, but could not finish some of the calls. */
export class PartlyFailed extends Error {}

/** Sends what is ready and pulls what is new, in as few round trips as the order allows. */
export function createExchange(context: Context, ownVersions: OwnVersions) {
  const {api, ledger, device, now} = context;
  // A reply shows no progress, so a slow link earns more time with each failure.
  let timeoutMs = TIMEOUT_MS;
  const reuploadedIds = new Set<string>();

  async function send(calls: BatchCall[]): Promise<BatchReply[]> {
    const isFirstPull = ledger.stored().session.lastSyncedAt === null;
    try {
      return await api.batch(calls, isFirstPull ? Math.max(timeoutMs, 4 * TIMEOUT_MS) : timeoutMs);
    } catch (error) {
      timeoutMs = Math.min(timeoutMs * 2, LONGEST_TIMEOUT_MS);
      throw error;
    }
  }

  /** Returns the items that the server stumbled on. */
  async function settle(items: OutboxItem[], replies: BatchReply[]): Promise<OutboxItem[]> {
    const {accepted, refused, failed} = sortReplies(items, replies);
    // The server drops an upload that waits too long for its record, so send it again, once.
    const lackingFiles = refused.flatMap(({item, refusal}) =>
      refusal.body.code === 'file_missing' && !reuploadedIds.has(item.id) ? item.id : [],
    );
    accepted.forEach(({item, reply}) => reply && ownVersions.note(item, reply.version));
    await ledger.transact(({stored}) => [
      ...buildAcceptanceActions(accepted, stored.cache.tables),
      ...refused.flatMap(({item, refusal}) => refusalActions(item, refusal)),
      writesRetried(lackingFiles),
    ]);
    lackingFiles.forEach(id => reuploadedIds.add(id));
    return failed;
  }

  return async function exchange(): Promise<void> {
    // A small call first, so that a dead link does not mark writes as sent and stop them merging.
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
        replies = await send([...writeCalls(items), ...pull.calls]);
      } catch (error) {
        const [first, second] = items;
        if (!(error instanceof Refusal && isAboutTheWrite(error) && first)) {
          throw error;
        }
        // The whole request was rejected, e.g. for its size: halve it to isolate the failing write.
        maxWriteCount = second ? Math.ceil(items.length / 2) : MAX_WRITES_PER_BATCH;
        await ledger.commit(...(second ? [] : refusalActions(first, error)));
        continue;
      }
      const response = parsePullReplies(pull, replies.slice(items.length), now());
      ledger.store.dispatch(linkChanged({isOnline: true}));
      if (items.length > 0) {
        (await settle(items, replies)).forEach(item => failedIds.add(item.id));
      }
      progress = response
        ? await bufferAndStorePages(context, response, requestTime, send)
        : 'failed';
    }

    if (progress === 'failed' || failedIds.size > 0) {
      throw new PartlyFailed();
    }
    timeoutMs = TIMEOUT_MS;
    await ledger.transact(state => noticeMissing(state, () => device.crypto.randomId()));
    await ledger.transact(dismissErasedNotices);
  };
}
