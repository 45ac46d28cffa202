import type {BatchCall, BatchReply} from '@leadline/domain';
import {serverNow, type Context} from '../context';
import {
  buildPullActions,
  parsePullReplies,
  planPull,
  type PullProgress,
  type PullResponse,
} from './pull';
import {setAsideIfRestored} from './recovery';

// A full page changes every shard of its table, so a fast link stores several pages at once. On a
// slow link one request takes longer than this, and each response is stored as it arrives.
const MAX_BUFFER_MS = 1000;

async function storeResponse({ledger}: Context, response: PullResponse): Promise<PullProgress> {
  let progress: PullProgress = 'failed';
  await ledger.transact(state => setAsideIfRestored(state, response.me.epoch));
  await ledger.transact(state => {
    const result = buildPullActions(state, response);
    progress = result.progress;
    return result.actions;
  });
  return progress;
}

/**
 * Pulls the pages that follow `firstResponse` until `MAX_BUFFER_MS` after its `requestTime`, and
 * stores all of them in one transaction. They are also stored if a later request fails.
 */
export async function bufferAndStorePages(
  context: Context,
  firstResponse: PullResponse,
  requestTime: number,
  sendBatch: (calls: BatchCall[]) => Promise<BatchReply[]>,
): Promise<PullProgress> {
  const {ledger, now} = context;
  const {scope} = firstResponse.me;
  // A changed scope resets the cursors, so it must be stored before the next request.
  const hasValidCursors = (ledger.stored().cache.scope ?? scope) === scope;

  let buffered = firstResponse;
  while (hasValidCursors && buffered.progress === 'more' && now() - requestTime < MAX_BUFFER_MS) {
    const pull = planPull(ledger.stored(), serverNow(context), buffered.pages);
    let replies: BatchReply[];
    try {
      replies = await sendBatch(pull.calls);
    } catch (error) {
      await storeResponse(context, buffered);
      throw error;
    }
    const response = parsePullReplies(pull, replies, now());
    if (response && response.me.scope !== scope) {
      break;
    }
    buffered = response
      ? {...response, pages: [...buffered.pages, ...response.pages]}
      : {...buffered, progress: 'failed'};
  }
  return storeResponse(context, buffered);
}
