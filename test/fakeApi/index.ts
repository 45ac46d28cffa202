import {Limits, put, type Account, type Entity, type Role} from '@leadline/domain';
import {startSignIn} from './accounts';
import {Database, type Settings, type Token} from './database';
import type {Fault, FaultScope} from './faults';
import {Link} from './link';
import {storeFile} from './media';
import {asResponse, type WireRequest} from './wire';
import {deleteRecord, putRecord} from './writing';

export type {Fault};

export type FakeApi = ReturnType<typeof createFakeApi>;

type Transfer = Pick<WireRequest, 'url' | 'headers' | 'signal'>;

interface NewUser extends Partial<Pick<Account, 'id' | 'name' | 'active' | 'mustChangePassword'>> {
  role: Role;
  email?: string;
  password?: string;
}

/** The API in memory: the server's routes over the same rules, with no socket and no timer. */
export function createFakeApi(settings: Partial<Settings> = {}) {
  let lastId = 0;
  const db = new Database({
    now: () => Date.now(),
    newId: () => `id-${++lastId}`,
    pageSize: Limits.pageRecords,
    firm: {name: 'Fathom Marine Surveys', address: '4 Harbour Road, Aberdeen'},
    ...settings,
  });
  const link = new Link(db);

  return {
    url: 'https://api.leadline.test',

    fetch: async (url: string, init: RequestInit = {}) =>
      asResponse(await link.send({...init, url, method: init.method ?? 'GET'})),

    async upload({bytes, ...transfer}: Transfer & {bytes: Uint8Array}) {
      const {status, content} = await link.send({...transfer, method: 'POST', file: bytes});
      return {status, body: content.toString()};
    },

    async download(transfer: Transfer) {
      const {status, content} = await link.send({...transfer, method: 'GET'});
      return {status, bytes: Buffer.from(content)};
    },

    /** Every request sent so far, including those that a fault stopped. */
    requests: link.requests,

    fail: (fault: Fault, scope?: FaultScope) => link.faults.add(fault, scope),

    /** Holds each request this long, with `setTimeout`. */
    delay(ms: number) {
      link.faults.delayMs = ms;
    },

    heal: () => link.faults.clear(),

    addUser({id = db.settings.newId(), password = `password-of-${id}`, ...given}: NewUser) {
      const user = {
        id,
        version: 1,
        updatedAt: db.now,
        createdAt: db.now,
        name: id,
        email: `${id.toLowerCase()}@leadline.test`,
        active: true,
        mustChangePassword: false,
        ...given,
      };
      db.store([put('users', user, 'created')], null);
      db.contents.passwords[id] = {text: password};
      return {...user, password};
    },

    /** Acts as that user from another device: under every rule, and past every fault. */
    as: (userId: string) => ({
      signIn: () => startSignIn(db, userId),
      upload: (bytes: Uint8Array) => storeFile(db, db.actor(userId), bytes),
      /** Lays the fields over the stored record, if there is one. Rejects with a `Refusal`. */
      put: <E extends Entity>(entity: E, fields: {id: string} & Record<string, unknown>) =>
        link.inTurn(() => {
          const current = db.contents.tables[entity][fields.id];
          const body = {...current, baseVersion: current?.version, updatedAt: db.now, ...fields};
          return putRecord(db, db.actor(userId), {entity, id: fields.id, body});
        }),
      delete: (entity: Entity, id: string) =>
        link.inTurn(() => deleteRecord(db, db.actor(userId), entity, id)),
    }),

    /** Expires everyone's access tokens, or one user's. `refresh` expires both kinds. */
    expireTokens(kind: Token['kind'] = 'access', userId?: string) {
      for (const token of Object.values(db.contents.tokens)) {
        if ([kind, 'access'].includes(token.kind) && token.userId === (userId ?? token.userId)) {
          token.expiresAt = 0;
        }
      }
    },

    /** The stored records, by entity and id. */
    get tables() {
      return db.contents.tables;
    },

    history: <E extends Entity>(entity: E, id: string) => db.historyOf(entity, id),

    /** The stored files' bytes, by key. */
    get files() {
      const files = Object.entries(db.contents.files);
      return new Map(files.map(([key, {base64}]) => [key, Buffer.from(base64, 'base64')]));
    },

    snapshot: () => JSON.stringify(db.contents),

    /** As from a backup: later work is gone, every sign-in ends, and the epoch is new. */
    restore(snapshot: string) {
      db.contents = {...JSON.parse(snapshot), tokens: {}};
      db.epoch = db.settings.newId();
    },
  };
}
