import {
  findVisible,
  idempotencyKeySchema,
  judgeDelete,
  judgeWrite,
  latestDateAt,
  parseOrRefuse,
  redactWriteResult,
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

async function storeWrite<E extends Entity>(db: Database, actor: Actor, write: Put<E>) {
  const {entity, id, body} = write;
  const context = contextFor(db, actor);
  const key = parseOrRefuse(optionalKey, write.idempotencyKey);
  const fingerprint = [actor.id, key, entity, id].join(' ');
  const getHistory = () => db.historyOf(entity, id);

  const previousWrite = db.contents.writes[fingerprint];
  if (previousWrite) {
    const current = await findVisible(entity, id, context);
    const getVersion = (index: number) => getHistory()[index]?.record;
    const replaced = previousWrite.wonConflict ? getVersion(previousWrite.step - 1) : undefined;
    return {record: getVersion(previousWrite.step) ?? current!, replaced};
  }

  const unredactedResult = await judgeWrite(entity, id, body, context);
  const result = await redactWriteResult(
    entity,
    unredactedResult,
    db.contents.erasedTerms,
    context,
  );
  db.store(result.changes, actor.id);
  if (result.changes.some(change => change.op === 'put' && change.event === 'erased')) {
    eraseUser(db, db.contents.tables['deletion-requests'][id]!.userId, actor.id);
  }
  if (key) {
    db.contents.writes[fingerprint] = {
      step: getHistory().length - 1,
      wonConflict: !!result.replaced,
    };
  }
  return result;
}

export async function putRecord<E extends Entity>(
  db: Database,
  actor: Actor,
  write: Put<E>,
): Promise<WriteReply<E>> {
  const view = (record: RecordOf<E>) => viewOf(actor, write.entity, record);
  try {
    const {record, replaced} = await storeWrite(db, actor, write);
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
