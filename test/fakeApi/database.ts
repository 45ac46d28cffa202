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

export interface Tombstone {
  audience: Audience;
  projectId: string | null;
}

type ByRecord<T> = Record<Entity, Record<string, T>>;

/** Plain JSON throughout, so that a backup is one string. */
interface Contents {
  tables: Tables;
  history: ByRecord<HistoryEntry[]>;
  tombstones: ByRecord<Tombstone>;
  stamps: ByRecord<number>;
  lastStamp: number;
  /** Which step of a record's history each keyed write left as its latest. */
  writes: Record<string, {step: number; wonConflict: boolean}>;
  files: Record<string, {base64: string; uploaderIds: string[]}>;
  passwords: Record<string, {text: string; expiresAt?: number}>;
  tokens: Record<string, Token>;
  lastSyncedAt: Record<string, string>;
}

const byRecord = <T>() => Object.fromEntries(ENTITIES.map(entity => [entity, {}])) as ByRecord<T>;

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
    history: byRecord(),
    tombstones: byRecord(),
    stamps: byRecord(),
    lastStamp: 0,
    writes: {},
    files: {},
    passwords: {},
    tokens: {},
    lastSyncedAt: {},
  };

  readonly facts: Facts = {
    ...recordFacts(entity => this.contents.tables[entity]),
    wasRemoved: async (entity, id) => id in this.contents.tombstones[entity],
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

  /** Makes the record, or its removal, part of everyone's next pull. */
  stamp(entity: Entity, id: string): void {
    this.contents.lastStamp = Math.max(this.contents.lastStamp + 1, this.settings.now());
    this.contents.stamps[entity][id] = this.contents.lastStamp;
  }

  store(changes: Change[], byUserId: string | null): void {
    const {tables, history, tombstones} = this.contents;
    for (const change of changes) {
      const {entity, record} = change;
      const table: Record<string, AnyRecord> = tables[entity];
      if (change.op === 'put') {
        const {event, signatures} = change;
        table[record.id] = record;
        const entries = (history[entity][record.id] ??= []);
        entries.push({at: this.now, byUserId, event, record, signatures});
      } else {
        delete table[record.id];
        delete history[entity][record.id];
        const audience = audienceOf(entity, record);
        tombstones[entity][record.id] = {audience, projectId: projectIdOf(record)};
      }
      this.stamp(entity, record.id);
    }
  }
}
