import {createReadStream} from 'node:fs';
import {Readable} from 'node:stream';
import {isInAudience, MEDIA_KEY, notFound, type Actor} from '@leadline/domain';
import {sql} from 'kysely';
import pLimit from 'p-limit';
import {accountColumns, requireActive} from '../accounts/caller';
import {inTransaction, type Database} from '../database/connect';
import {NOW} from '../database/fragments';
import type {SoundFile} from './inspect';

const CHUNK_BYTES = 128 * 1024;

/** Leaves most of the pool's connections to syncs. */
const fewAtOnce = pLimit(3);

async function storeBytes(db: Database, {path, ...file}: SoundFile): Promise<void> {
  // `where false` changes nothing, but locks a known file against removal until this upload counts.
  const isNew = await db
    .insertInto('media')
    .values(file)
    .onConflict(known => known.column('key').doUpdateSet({size: file.size}).where(sql.lit(false)))
    .returning('key')
    .executeTakeFirst();
  if (isNew) {
    let start = 0;
    for await (const bytes of createReadStream(path, {highWaterMark: CHUNK_BYTES})) {
      await db.insertInto('mediaChunks').values({key: file.key, start, bytes}).execute();
      start += bytes.length;
    }
  }
}

async function storeUpload(db: Database, userId: string, file: SoundFile): Promise<void> {
  // A slow upload may have outlasted its sender's erasure.
  const sender = db.selectFrom('users').select(accountColumns).where('id', '=', userId).forShare();
  requireActive(await sender.executeTakeFirstOrThrow());
  await storeBytes(db, file);
  await db
    .insertInto('uploads')
    .values({key: file.key, userId, uploadedAt: NOW, awaitedRecords: 1})
    .onConflict(again =>
      again
        .columns(['key', 'userId'])
        .doUpdateSet({uploadedAt: NOW, awaitedRecords: sql`uploads.awaited_records + 1`}),
    )
    .execute();
}

export function storeFile(db: Database, userId: string, file: SoundFile): Promise<void> {
  return fewAtOnce(() => inTransaction(db, trx => storeUpload(trx, userId, file)));
}

async function mayRead(db: Database, actor: Actor, key: string): Promise<boolean> {
  const attachments = await db
    .selectFrom('attachments')
    .select(['entity', 'audienceOwnerId', 'audienceProjectId'])
    .where('key', '=', key)
    .where('droppedAt', 'is', null)
    .execute();
  const seesRecord = attachments.some(({entity, audienceOwnerId, audienceProjectId}) =>
    isInAudience(actor, entity, {
      ownerId: audienceOwnerId ?? undefined,
      projectId: audienceProjectId ?? undefined,
    }),
  );
  const ownUpload = db
    .selectFrom('uploads')
    .select('key')
    .where('key', '=', key)
    .where('userId', '=', actor.id);
  return seesRecord || !!(await ownUpload.executeTakeFirst());
}

/** A query for each chunk, so that a slow download holds no connection. */
async function* chunksOf(db: Database, key: string, size: number) {
  for (let start = 0; start < size;) {
    const {bytes} = await db
      .selectFrom('mediaChunks')
      .select('bytes')
      .where('key', '=', key)
      .where('start', '=', start)
      .executeTakeFirstOrThrow();
    yield bytes;
    start += bytes.length;
  }
}

/** A PDF has no thumbnail, and comes whole. */
export async function readFile(db: Database, actor: Actor, key: string, wantsThumbnail: boolean) {
  const file =
    MEDIA_KEY.test(key) &&
    (await mayRead(db, actor, key)) &&
    (await db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst());
  if (!file) {
    throw notFound();
  }
  const {size, thumbnail} = file;
  return wantsThumbnail && thumbnail
    ? {size: thumbnail.length, content: thumbnail}
    : {size, content: Readable.from(chunksOf(db, key, size), {objectMode: false})};
}
