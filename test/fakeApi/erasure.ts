import {ENTITIES, planErasure, type AnyRecord, type Entity} from '@leadline/domain';
import {endTokens} from './accounts';
import {sha256, type Database} from './database';
import {versionsHolding} from './media';

export function erase(db: Database, userId: string, byUserId: string): void {
  const {tables, history, files, passwords, lastSyncedAt} = db.contents;
  const versionsOf = <E extends Entity>(entity: E, id: string) =>
    db.historyOf(entity, id).map(step => step.record);
  const erasure = planErasure({
    userId,
    accounts: versionsOf('users', userId),
    applications: Object.values(tables['card-applications'])
      .filter(application => application.userId === userId)
      .flatMap(({id}) => versionsOf('card-applications', id)),
    users: Object.values(tables.users),
    now: db.now,
    sha256,
  });

  for (const entity of ENTITIES) {
    for (const step of Object.values(history[entity]).flat()) {
      step.record = erasure.scrub(entity, step.record);
    }
    const records = Object.values<AnyRecord>(tables[entity]);
    db.store(
      records.flatMap(record => erasure.changeTo(entity, record) ?? []),
      byUserId,
    );
  }

  for (const [key, file] of Object.entries(files)) {
    file.uploaderIds = file.uploaderIds.filter(id => id !== userId);
    if (file.uploaderIds.length === 0 && versionsHolding(db, key).length === 0) {
      delete files[key];
    }
  }
  endTokens(db, token => token.userId === userId);
  delete passwords[userId];
  delete lastSyncedAt[userId];
}
