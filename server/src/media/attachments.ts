import {mediaKeysOf} from '@leadline/domain';
import {sql} from 'kysely';
import type {Database} from '../database/connect';
import {ago, insertAll, isAnyOf, rowsOf, together} from '../database/fragments';
import type {Schema} from '../database/schema';
import {audienceColumns} from '../records/audience';
import type {Entry} from '../writing/entry';

// All of this runs under the clock's lock, so no record can take a file while it is being removed.

/** How long a file waits for its record: twice as long as a sign-in survives at sea. */
const PATIENCE = '180 days';

const heldBefore = ({previous}: Entry) => (previous ? mediaKeysOf(previous) : []);

/** What a reviewer or signer saw stays readable from the history. A draft's discards do not. */
function attachmentRows(entry: Entry): Schema['attachments'][] {
  if (entry.op === 'remove') {
    return [];
  }
  const {record, previous, signatures = [], at} = entry;
  const held = [record, ...signatures].flatMap(mediaKeysOf);
  const wasDraft = previous && 'status' in previous && previous.status === 'draft';
  return [...held, ...(wasDraft ? heldBefore(entry) : [])].map(key => ({
    ...audienceColumns(entry),
    key,
    droppedAt: held.includes(key) ? null : at,
  }));
}

function countArrivals(entries: Entry[]) {
  const arrivals = entries.flatMap(entry =>
    mediaKeysOf(entry.record)
      .filter(key => !heldBefore(entry).includes(key))
      .map(key => ({key, userId: entry.byUserId})),
  );
  return sql`
    update uploads set awaited_records = greatest(awaited_records - arrived.count, 0)
    from (select key, user_id, count(*) from ${rowsOf('uploads', arrivals)} group by 1, 2) as arrived
    where (uploads.key, uploads.user_id) = (arrived.key, arrived.user_id)`;
}

/** Of these files, removes those that no record refers to and no upload still waits with. */
export async function removeUnusedFiles(db: Database, files: {key: string}[]): Promise<void> {
  if (files.length === 0) {
    return;
  }
  const keys = files.map(file => file.key);
  // An upload in progress holds this lock, so the next statement sees that upload.
  await sql`select from media where ${isAnyOf('key', keys)} for update`.execute(db);
  await sql`
    delete from media where ${isAnyOf('key', keys)}
      and not exists (select from attachments where key = media.key)
      and not exists (
        select from uploads
        where key = media.key and awaited_records > 0 and uploaded_at > ${ago(PATIENCE)}
      )`.execute(db);
}

export async function updateAttachments(db: Database, entries: Entry[]): Promise<void> {
  const rows = entries.flatMap(attachmentRows);
  if (rows.length > 0) {
    const latest = new Map(rows.map(row => [`${row.recordId} ${row.entity} ${row.key}`, row]));
    await together([
      ...insertAll('attachments', [...latest.values()], ['recordId', 'entity', 'key']),
      countArrivals(entries),
    ]).execute(db);
  }
  const removed = entries.filter(entry => entry.op === 'remove').map(audienceColumns);
  if (removed.length > 0) {
    const released = await sql<{key: string}>`
      delete from attachments
      where (record_id, entity) in (select record_id, entity from ${rowsOf('attachments', removed)})
      returning key`.execute(db);
    await removeUnusedFiles(db, released.rows);
  }
}

/** Removes uploads whose record never came, and what was taken off a draft as long ago. */
export async function removeAbandonedFiles(db: Database): Promise<void> {
  await db.deleteFrom('attachments').where('droppedAt', '<', ago(PATIENCE)).execute();
  const unattached = await sql<{key: string}>`
    select key from media
    where not exists (select from attachments where key = media.key)`.execute(db);
  await removeUnusedFiles(db, unattached.rows);
}
