import {reaches, seesAll, type Activity, type Firm, type Me} from '@leadline/domain';
import type {Database} from '../database/connect';
import {NOW} from '../database/fragments';
import {sha256} from '../hashing';
import type {Caller} from './caller';

/** An open app syncs every minute, and most of those syncs should write nothing. */
const ACTIVITY_GRAIN_MS = 5 * 60_000;

function scopeOf({actor: {role, projectIds}, clock}: Caller): string {
  const isBoundToProjects = reaches(role, 'projects') && !seesAll(role, 'projects');
  const projects = isBoundToProjects ? projectIds.toSorted() : [];
  return sha256([clock.epoch, role, ...projects].join(' ')).slice(0, 12);
}

async function noteSync(db: Database, {actor, lastSyncedAt}: Caller): Promise<void> {
  if (!lastSyncedAt || Date.now() - Date.parse(lastSyncedAt) > ACTIVITY_GRAIN_MS) {
    await db
      .insertInto('activity')
      .values({userId: actor.id, lastSyncedAt: NOW})
      .onConflict(known => known.column('userId').doUpdateSet({lastSyncedAt: NOW}))
      .execute();
  }
}

/** Every sync asks for this, so it is also what counts as one. */
export async function readMe(db: Database, caller: Caller, firm: Firm): Promise<Me> {
  await noteSync(db, caller);
  return {
    user: caller.account,
    scope: scopeOf(caller),
    epoch: caller.clock.epoch,
    serverTime: new Date().toISOString(),
    firm,
  };
}

export async function readActivity(db: Database): Promise<Activity> {
  const rows = await db.selectFrom('activity').selectAll().execute();
  return {lastSyncedAt: Object.fromEntries(rows.map(row => [row.userId, row.lastSyncedAt]))};
}
