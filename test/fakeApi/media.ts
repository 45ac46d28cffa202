import {
  canSee,
  Limits,
  mediaKeyFor,
  mediaKeysOf,
  mediaTypeOf,
  notFound,
  Refusal,
  requireReach,
  type Actor,
  type AnyRecord,
  type Entity,
  type MediaExtension,
} from '@leadline/domain';
import {sha256, type Database} from './database';

const OPENING_BYTES: [MediaExtension, Buffer][] = [
  ['jpg', Buffer.from('ffd8ff', 'hex')],
  ['png', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['pdf', Buffer.from('%PDF-')],
];

/** Tells the type from the opening bytes. Unlike the server, it decodes nothing. */
export function storeFile(db: Database, actor: Actor, bytes: Uint8Array): string {
  requireReach(actor, 'expenses');
  if (bytes.length === 0) {
    throw new Refusal(422, 'file_empty');
  }
  if (bytes.length > Limits.fileBytes) {
    throw new Refusal(413, 'file_too_large');
  }
  const [extension] =
    OPENING_BYTES.find(([, opening]) => opening.equals(bytes.subarray(0, opening.length))) ?? [];
  if (!extension) {
    throw new Refusal(415, 'file_type');
  }
  const key = mediaKeyFor(sha256(bytes), extension);
  db.contents.files[key] = {
    base64: Buffer.from(bytes).toString('base64'),
    uploaderIds: [...(db.contents.files[key]?.uploaderIds ?? []), actor.id],
  };
  return key;
}

const isDraft = (record: AnyRecord) => 'status' in record && record.status === 'draft';

/** Every version that holds the file. A draft's earlier versions keep no receipts. */
export function versionsHolding({contents}: Database, key: string) {
  const holds = (record: AnyRecord) => mediaKeysOf(record).includes(key);
  return (['expenses', 'timesheets'] as const).flatMap(entity =>
    Object.values(contents.history[entity])
      .flatMap(steps => steps.filter(step => step === steps.at(-1) || !isDraft(step.record)))
      .filter(({record, signatures = []}) => [record, ...signatures].some(holds))
      .map(({record}) => ({entity: entity as Entity, record})),
  );
}

export function readFile(db: Database, actor: Actor, key: string) {
  requireReach(actor, 'expenses');
  const file = Object.hasOwn(db.contents.files, key) ? db.contents.files[key] : undefined;
  const mayRead =
    file?.uploaderIds.includes(actor.id) ||
    versionsHolding(db, key).some(({entity, record}) => canSee(actor, entity, record));
  if (!file || !mayRead) {
    throw notFound();
  }
  return {type: mediaTypeOf(key), content: Buffer.from(file.base64, 'base64')};
}
