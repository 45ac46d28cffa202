import {digestIdentity, ENTITIES, planErasure, type AnyRecord, type Entity} from '@leadline/domain';
import {sha256, type Database} from './database';
import {versionsHolding} from './media';

export function eraseUser(db: Database, userId: string, byUserId: string): void {
  const {tables, history, files, passwords, lastSyncedAt, erasedTerms} = db.contents;
  const listVersions = <E extends Entity>(entity: E, id: string) =>
    db.historyOf(entity, id).map(entry => entry.record);
  const erasure = planErasure({
    userId,
    accounts: listVersions('users', userId),
    applications: Object.values(tables['card-applications'])
      .filter(application => application.userId === userId)
      .flatMap(({id}) => listVersions('card-applications', id)),
    users: Object.values(tables.users),
    now: db.now,
    sha256,
  });

  for (const entity of ENTITIES) {
    for (const entry of Object.values(history[entity]).flat()) {
      entry.record = erasure.scrub(entity, entry.record);
    }
    const records = Object.values<AnyRecord>(tables[entity]);
    db.store(
      records.flatMap(record => erasure.getChange(entity, record) ?? []),
      byUserId,
    );
  }

  for (const [key, file] of Object.entries(files)) {
    file.uploaderIds = file.uploaderIds.filter(id => id !== userId);
    if (file.uploaderIds.length === 0 && versionsHolding(db, key).length === 0) {
      delete files[key];
    }
  }
  erasedTerms.push(...digestIdentity(erasure.identity, sha256));
  delete passwords[userId];
  delete lastSyncedAt[userId];
}
