import {
  findVisible,
  idempotencyKeySchema,
  judgeDelete,
  judgeWrite,
  latestDateAt,
  parseOrRefuse,
  redactVerdict,
  Refusal,
  viewOf,
  type Actor,
  type Entity,
  type RecordOf,
  type WriteContext,
  type WriteReply,
} from '@leadline/domain';
import {sha256, type Database} from './database';
import {eraseUser} from './erasure';

interface Put<E extends Entity> {
  entity: E;
  id: string;
  body: unknown;
  idempotencyKey?: string;
}

const optionalKey = idempotencyKeySchema.optional();

function contextFor(db: Database, actor: Actor): WriteContext {
  const {facts, now} = db;
  const {firm, newId} = db.settings;
  return {actor, facts, firm, now, today: latestDateAt(now), sha256, newId};
}

async function storeOnce<E extends Entity>(db: Database, actor: Actor, write: Put<E>) {
  const {entity, id, body} = write;
  const context = contextFor(db, actor);
  const key = parseOrRefuse(optionalKey, write.idempotencyKey);
  const writeName = [actor.id, key, entity, id].join(' ');
  const steps = () => db.historyOf(entity, id);

  const earlier = db.contents.writes[writeName];
  if (earlier) {
    const current = await findVisible(entity, id, context);
    const versionAt = (step: number) => steps()[step]?.record;
    const replaced = earlier.wonConflict ? versionAt(earlier.step - 1) : undefined;
    return {record: versionAt(earlier.step) ?? current!, replaced};
  }

  const unredacted = await judgeWrite(entity, id, body, context);
  const verdict = await redactVerdict(entity, unredacted, db.contents.erasedTerms, context);
  db.store(verdict.changes, actor.id);
  if (verdict.changes.some(change => change.op === 'put' && change.event === 'erased')) {
    eraseUser(db, db.contents.tables['deletion-requests'][id]!.userId, actor.id);
  }
  if (key) {
    db.contents.writes[writeName] = {step: steps().length - 1, wonConflict: !!verdict.replaced};
  }
  return verdict;
}

export async function putRecord<E extends Entity>(
  db: Database,
  actor: Actor,
  write: Put<E>,
): Promise<WriteReply<E>> {
  const view = (record: RecordOf<E>) => viewOf(actor, write.entity, record);
  try {
    const {record, replaced} = await storeOnce(db, actor, write);
    return {...view(record), ...(replaced && {replaced: view(replaced)})};
  } catch (error) {
    if (error instanceof Refusal && error.body.record) {
      error.body.record = view(error.body.record as RecordOf<E>);
    }
    throw error;
  }
}

export async function deleteRecord(db: Database, actor: Actor, entity: Entity, id: string) {
  db.store(await judgeDelete(entity, id, contextFor(db, actor)), actor.id);
}
