import {
  expandReplies,
  type BatchCall,
  type BatchReply,
  type Entity,
  type HistoryEntry,
  type Me,
  type PageQuery,
} from '@leadline/domain';
import {Unreachable} from '../reply';
import type {Send} from '../request';

/** Ids and UTC instants are safe in a query as they are. */
export function pageCall(entity: Entity, query: PageQuery): BatchCall {
  const terms = Object.entries(query).flatMap(([name, value]) => (value ? `${name}=${value}` : []));
  return {method: 'GET', path: `/${entity}?${terms.join('&')}`};
}

export const createRecordEndpoints = (send: Send) => ({
  me: () => send<Me>({method: 'GET', path: '/me'}),

  async batch(calls: BatchCall[], timeoutMs: number): Promise<BatchReply[]> {
    const call = {method: 'POST', path: '/batch', body: {calls, compact: true}, timeoutMs} as const;
    const reply = await send<{replies?: BatchReply[]} | null>(call);
    if (reply?.replies?.length !== calls.length) {
      throw new Unreachable(`POST /batch did not return ${calls.length} replies.`);
    }
    return expandReplies(calls, reply.replies);
  },

  async history<E extends Entity>(entity: E, id: string): Promise<HistoryEntry<E>[]> {
    const path = `/${entity}/${id}/history`;
    return (await send<{entries: HistoryEntry<E>[]}>({method: 'GET', path})).entries;
  },
});
