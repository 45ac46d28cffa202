import {randomUUID} from 'node:crypto';
import {
  findVisible,
  judgeDelete,
  judgeWrite,
  latestDateAt,
  redactWriteResult,
  Refusal,
  viewOf,
  type Account,
  type Actor,
  type AnyRecord,
  type Change,
  type Entity,
  type Firm,
  type WriteContext,
  type WriteReply,
} from '@leadline/domain';
import {requireActive, requireOwnPassword} from '../accounts/caller';
import {sha256} from '../hashing';
import {versionsOf} from '../records/history';
import {eraseUser} from './erase';
import type {ErasureSearch} from './erasureSearch';
import type {Ledger} from './ledger';

export interface Write {
  method: 'PUT' | 'DELETE';
  userId: string;
  entity: Entity;
  id: string;
  body?: unknown;
  idempotencyKey?: string;
  /** For a write that completes a deletion request: the search made before it was queued. */
  erasureSearch?: ErasureSearch;
}

export type Occasion = {firm: Firm; now: string};

interface Decision {
  changes: Change[];
  reply?: WriteReply;
  /** Set if a repeat of this write is to be recognised. */
  fingerprint?: string;
}

/** Read under the clock's lock, since the account may have changed while the write waited. */
export async function currentActor({facts}: Ledger, id: string): Promise<Actor> {
  const [user, projectIds] = await Promise.all([facts.get('users', id), facts.projectIdsOf(id)]);
  const account = user as Account;
  requireActive(account);
  requireOwnPassword(account);
  return {id, role: account.role, projectIds};
}

function replyWith(actor: Actor, entity: Entity, record: AnyRecord, replaced?: AnyRecord) {
  return {...viewOf(actor, entity, record), replaced: replaced && viewOf(actor, entity, replaced)};
}

/** What the first arrival of this write stored, which the record may since have moved on from. */
async function earlierReply(
  ledger: Ledger,
  actor: Actor,
  {entity, id}: Write,
  fingerprint: string,
) {
  const replay = await ledger.findReplay(fingerprint);
  if (!replay) {
    return undefined;
  }
  await findVisible(entity, id, {actor, facts: ledger.facts});
  const [stored, before] = await versionsOf(ledger.db, entity, id)
    .select('record')
    .where('stamp', '<=', replay.stamp)
    .orderBy('stamp', 'desc')
    .limit(replay.wonConflict ? 2 : 1)
    .execute();
  return stored && replyWith(actor, entity, stored.record, before?.record);
}

async function decidePut(ledger: Ledger, write: Write, context: WriteContext): Promise<Decision> {
  const {userId, entity, id, body, idempotencyKey} = write;
  const fingerprint = idempotencyKey && sha256([userId, entity, id, idempotencyKey].join(' '));
  const reply = fingerprint && (await earlierReply(ledger, context.actor, write, fingerprint));
  if (reply) {
    return {changes: [], reply};
  }
  const verdict = await judgeWrite(entity, id, body, context);
  const erasedTerms = await ledger.loadErasedTerms();
  const {changes, record, replaced} = await redactWriteResult(
    entity,
    verdict,
    erasedTerms,
    context,
  );
  return {changes, fingerprint, reply: replyWith(context.actor, entity, record, replaced)};
}

/** Judges a write against the ledger as it stands, or rejects with a `Refusal`. It adds nothing. */
export async function decide(ledger: Ledger, write: Write, occasion: Occasion): Promise<Decision> {
  const {entity} = write;
  const actor = await currentActor(ledger, write.userId);
  const today = latestDateAt(occasion.now);
  const context = {...occasion, actor, facts: ledger.facts, today, sha256, newId: randomUUID};
  try {
    return write.method === 'PUT'
      ? await decidePut(ledger, write, context)
      : {changes: await judgeDelete(entity, write.id, context)};
  } catch (error) {
    if (error instanceof Refusal && error.body.record) {
      error.body.record = viewOf(actor, entity, error.body.record);
    }
    throw error;
  }
}

/** Adds a write to the ledger. If it rejects with a `Refusal`, it has added nothing. */
export async function applyWrite(ledger: Ledger, write: Write, occasion: Occasion) {
  const {changes, reply, fingerprint} = await decide(ledger, write, occasion);
  const author = {byUserId: write.userId, at: occasion.now};
  await ledger.add(changes, author);
  if (fingerprint) {
    ledger.addReplay(fingerprint, reply?.replaced !== undefined);
  }
  for (const change of changes) {
    if (change.op === 'put' && change.event === 'erased' && 'requestedAt' in change.record) {
      await eraseUser(ledger, change.record.userId, author, write.erasureSearch);
    }
  }
  return reply;
}
