import type {Entity, HistoryEntry, Role, Tables} from '@leadline/domain';
import type {FakeApi} from '../../fakeApi';

export interface Login {
  id: string;
  email: string;
  password: string;
}

export type Transport = Pick<FakeApi, 'url' | 'fetch' | 'upload' | 'download'>;

/** The API under test. Only `transport` is subject to network faults. */
export interface Backend {
  transport: Transport;
  createUser(id: string, role: Role): Promise<Login>;
  /** Merges `fields` into the current version of the record, as the user `userId`. */
  putRecord(userId: string, entity: Entity, fields: {id: string}): Promise<unknown>;
  expireTokens(kind: 'access' | 'refresh', userId: string): Promise<void>;
  readTables(): Promise<Tables>;
  readHistory(entity: Entity, id: string): Promise<HistoryEntry[]>;
  hasFile(key: string): Promise<boolean>;
}
