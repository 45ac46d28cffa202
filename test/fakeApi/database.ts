import {createHash} from 'node:crypto';
import {
  audienceOf,
  emptyTables,
  ENTITIES,
  recordFacts,
  type Account,
  type Actor,
  type AnyRecord,
  type Audience,
  type Change,
  type Entity,
  type Facts,
  type Firm,
  type HistoryEntry,
  type Tables,
  type TermDigest,
} from '@leadline/domain';

export interface Settings {
  /** Milliseconds since 1970. */
  now(): number;
  /** For tokens, temporary passwords, epochs and status changes. */
  newId(): string;
  pageSize: number;
  firm: Firm;
}

export interface Token {
  kind: 'access' | 'refresh';
  signInId: string;
  userId: string;
  expiresAt: number;
  /** The refresh token that was traded for this one. */
  predecessor?: string;
}

/** Left by a record that was removed, or that moved out of a project's sight. */
export interface Tombstone {
  id: string;
  stamp: number;
  audience: Audience;
  projectId: string | null;
}

type ByRecord<T> = Record<Entity, Record<string, T>>;

/** Plain JSON throughout, so that a backup is one string. */
interface Contents {
  tables: Tables;
  history: ByRecord<HistoryEntry[]>;
  tombstones: Record<Entity, Tombstone[]>;
  stamps: ByRecord<number>;
  lastStamp: number;
  /** Which step of a record's history each keyed write left as its latest. */
  writes: Record<string, {step: number; wonConflict: boolean}>;
  files: Record<string, {base64: string; uploaderIds: string[]}>;
  passwords: Record<string, {text: string; expiresAt?: number}>;
  tokens: Record<string, Token>;
  lastSyncedAt: Record<string, string>;
  erasedTerms: TermDigest[];
}

const byEntity = <T>(make: () => T) =>
  Object.fromEntries(ENTITIES.map(entity => [entity, make()])) as Record<Entity, T>;

export const instantOf = (ms: number) => new Date(ms).toISOString();

export const sha256 = (data: string | Uint8Array) =>
  createHash('sha256').update(data).digest('hex');

export function projectIdOf(record: AnyRecord): string | null {
  if ('assigneeIds' in record) {
    return record.id;
  }
  return 'projectId' in record ? record.projectId : null;
}

export class Database {
  readonly settings: Settings;
  epoch: string;

  contents: Contents = {
    tables: emptyTables(),
    history: byEntity(() => ({})),
    tombstones: byEntity(() => []),
    stamps: byEntity(() => ({})),
    lastStamp: 0,
    writes: {},
    files: {},
    passwords: {},
    tokens: {},
    lastSyncedAt: {},
    erasedTerms: [],
  };

  readonly facts: Facts = {
    ...recordFacts(entity => this.contents.tables[entity]),
    wasRemoved: async (entity, id) =>
      !(id in this.contents.tables[entity]) &&
      this.contents.tombstones[entity].some(tombstone => tombstone.id === id),
    hasUploaded: async (userId, key) => !!this.contents.files[key]?.uploaderIds.includes(userId),
  };

  constructor(settings: Settings) {
    this.settings = settings;
    this.epoch = settings.newId();
  }

  get now(): string {
    return instantOf(this.settings.now());
  }

  account(userId: string): Account {
    const user = this.contents.tables.users[userId];
    if (!user) {
      throw new Error(`The fake API has no user "${userId}".`);
    }
    return user as Account;
  }

  actor(userId: string): Actor {
    const projectIds = Object.values(this.contents.tables.projects)
      .filter(project => project.assigneeIds.includes(userId))
      .map(project => project.id);
    return {id: userId, role: this.account(userId).role, projectIds};
  }

  historyOf<E extends Entity>(entity: E, id: string): HistoryEntry<E>[] {
    return (this.contents.history[entity][id] ?? []) as HistoryEntry<E>[];
  }

  store(changes: Change[], byUserId: string | null): void {
    const {tables, history, stamps} = this.contents;
    for (const change of changes) {
      const {entity, record} = change;
      const {id} = record;
      const table: Record<string, AnyRecord> = tables[entity];
      if (change.op === 'remove') {
        this.leaveTombstone(entity, record);
        [table, history[entity], stamps[entity]].forEach(byId => delete byId[id]);
        continue;
      }
      const before = table[id] ?? record;
      const seenOn = audienceOf(entity, before).projectId;
      if (seenOn && seenOn !== audienceOf(entity, record).projectId) {
        this.leaveTombstone(entity, before);
      }
      const {event, signatures} = change;
      table[id] = record;
      stamps[entity][id] = this.nextStamp();
      (history[entity][id] ??= []).push({at: this.now, byUserId, event, record, signatures});
    }
  }

  private leaveTombstone(entity: Entity, record: AnyRecord): void {
    this.contents.tombstones[entity].push({
      id: record.id,
      stamp: this.nextStamp(),
      audience: audienceOf(entity, record),
      projectId: projectIdOf(record),
    });
  }

  private nextStamp(): number {
    this.contents.lastStamp = Math.max(this.contents.lastStamp + 1, this.settings.now());
    return this.contents.lastStamp;
  }
}
