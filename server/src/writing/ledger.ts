import type {Change, TermDigest} from '@leadline/domain';
import {sql} from 'kysely';
import {inTransaction, type Database} from '../database/connect';
import {insertAll, together} from '../database/fragments';
import type {Clock, Schema} from '../database/schema';
import {updateAttachments} from '../media/attachments';
import {createStoredFacts} from '../records/storedFacts';
import type {Author, Entry} from './entry';
import {refreshCache, type LookupCache} from './lookupCache';
import {pendingFacts, type PendingFacts} from './pendingFacts';
import {statementsFor} from './statements';

type Replay = Schema['replays'];

/** The changes of one transaction that holds the clock. They gather here and are stored together. */
export class Ledger {
  facts: PendingFacts;
  cache: LookupCache;
  private entries: Entry[] = [];
  private replays = new Map<string, Replay>();

  constructor(
    readonly db: Database,
    private readonly clock: Clock,
    previousCache?: LookupCache,
  ) {
    this.cache = refreshCache(clock, previousCache);
    this.facts = pendingFacts(createStoredFacts(db, this.cache.resultsByTable));
  }

  async add(changes: Change[], author: Author): Promise<void> {
    const {clock} = this;
    for (const change of changes) {
      const previous = await this.facts.get(change.entity, change.record.id);
      clock.stamp = Math.max(clock.stamp + 1, Date.parse(author.at));
      clock.latest[change.entity] = clock.stamp;
      this.entries.push({...change, ...author, stamp: clock.stamp, previous});
      this.facts.apply(change);
    }
  }

  addReplay(fingerprint: string, wonConflict: boolean): void {
    this.replays.set(fingerprint, {fingerprint, stamp: this.clock.stamp, wonConflict});
  }

  /** Once this has found a write, that write's history is in the database. */
  async findReplay(fingerprint: string): Promise<Replay | undefined> {
    if (this.replays.has(fingerprint)) {
      await this.flush();
    }
    return (await this.facts.rows('replays', {fingerprint}))[0];
  }

  async loadErasedTerms(): Promise<TermDigest[]> {
    this.cache.erasedTerms ??= this.db.selectFrom('erasedTerms').selectAll().execute();
    return this.cache.erasedTerms;
  }

  async flush(): Promise<void> {
    const {db, clock, entries, replays} = this;
    if (entries.length + replays.size > 0) {
      await together([
        ...statementsFor(entries),
        ...insertAll('replays', [...replays.values()]),
        sql`update clock set stamp = ${clock.stamp}, latest = ${JSON.stringify(clock.latest)}`,
      ]).execute(db);
      await updateAttachments(db, entries);
    }
    this.entries = [];
    this.replays = new Map();
    this.cache = refreshCache(clock, this.cache);
    this.facts = pendingFacts(createStoredFacts(db, this.cache.resultsByTable));
  }
}

/**
 * Runs `work` while no other write does, in any process, and stores what it adds to the ledger.
 * `previousCache` must come from a transaction that committed.
 */
export function withLedger<T>(
  db: Database,
  work: (ledger: Ledger) => Promise<T>,
  previousCache?: LookupCache,
): Promise<T> {
  return inTransaction(db, async trx => {
    const clock = await trx.selectFrom('clock').selectAll().forUpdate().executeTakeFirstOrThrow();
    const ledger = new Ledger(trx, clock, previousCache);
    const result = await work(ledger);
    await ledger.flush();
    return result;
  });
}
