import type {Account, Entity, HistoryEntry, Signature, TermDigest} from '@leadline/domain';
import type {Generated} from 'kysely';

/** Milliseconds since 1970, from the clock. No two changes share one. */
export type Stamp = number;

export interface Clock {
  stamp: Stamp;
  /** Each entity's last stamp, which spares a sync the tables where nothing has changed. */
  latest: Partial<Record<Entity, Stamp>>;
  epoch: string;
}

interface OfRecord {
  entity: Entity;
  recordId: string;
}

interface StoredAudience {
  audienceOwnerId: string | null;
  audienceProjectId: string | null;
}

/** The migrations describe each table. Records' own tables are reached through `records/tables`. */
export interface Schema {
  clock: Clock;
  users: Account;
  assignments: {projectId: string; userId: string; position: number};
  history: OfRecord &
    Omit<HistoryEntry, 'signatures'> & {stamp: Stamp; signatures: Signature[] | null};
  tombstones: OfRecord &
    StoredAudience & {stamp: Stamp; projectId: string | null; cause: 'deleted' | 'moved'};
  replays: {fingerprint: string; stamp: Stamp; wonConflict: boolean};
  erasedTerms: TermDigest & {expiresAt: string};

  passwords: {userId: string; hash: string; expiresAt: string | null};
  signIns: {id: Generated<string>; userId: string};
  tokens: {
    hash: string;
    signInId: string;
    kind: 'access' | 'refresh';
    predecessorHash: string | null;
    expiresAt: string;
  };
  passwordTries: {emailHash: string; address: string; tries: number; expiresAt: string};
  activity: {userId: string; lastSyncedAt: string};

  media: {key: string; size: number; thumbnail: Buffer | null};
  mediaChunks: {key: string; start: number; bytes: Buffer};
  uploads: {key: string; userId: string; uploadedAt: string; awaitedRecords: number};
  attachments: OfRecord & StoredAudience & {key: string; droppedAt: string | null};
}
