import {emptyTables, ENTITIES, Refusal} from '@leadline/domain';
import {Client} from 'pg';
import {startRealServer} from '../../server/support/realServer';
import {createHttpTransport} from './httpTransport';
import type {Backend} from './types';

/** The production server on a throwaway database. Seeds share it, each with its own id prefix. */
export async function startRealBackend(): Promise<Backend & {close(): Promise<void>}> {
  const server = await startRealServer();
  const database = new Client(server.databaseUrl);
  await database.connect();
  const transport = createHttpTransport(server.url);
  const adminId = server.admin.id;
  const accessTokens = new Map([[adminId, server.admin.accessToken]]);
  const getHeaders = userId => ({Authorization: `Bearer ${accessTokens.get(userId)}`});

  async function callApi(userId: string, method: string, path: string, body?: object) {
    const response = await transport.fetch(server.url + path, {
      method,
      headers: {...getHeaders(userId), 'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    const json = JSON.parse((await response.text()) || 'null');
    if (response.status >= 400) {
      throw new Refusal(response.status, json.code, json);
    }
    return json;
  }

  async function readTable(entity) {
    const table = {};
    let page = {records: [], cursor: new Date(0).toISOString(), more: true};
    while (page.more) {
      page = await callApi(adminId, 'GET', `/${entity}?since=${page.cursor}`);
      for (const record of page.records) {
        table[record.id] = record;
      }
    }
    return table;
  }

  return {
    transport,

    async createUser(id, role) {
      const login = {id, email: `${id}@leadline.test`, password: `password-of-${id}`};
      await callApi(adminId, 'PUT', `/users/${id}`, {name: id, email: login.email, role});
      const {temporaryPassword} = await callApi(adminId, 'POST', `/users/${id}/password-reset`, {});
      const credentials = {email: login.email, password: temporaryPassword};
      accessTokens.set(id, (await callApi(id, 'POST', '/auth/login', credentials)).accessToken);
      const change = {currentPassword: temporaryPassword, newPassword: login.password};
      await callApi(id, 'POST', '/auth/password', change);
      return login;
    },

    async putRecord(userId, entity, fields) {
      const current = (await readTable(entity))[fields.id];
      const body = {...current, baseVersion: current?.version, updatedAt: undefined, ...fields};
      return callApi(userId, 'PUT', `/${entity}/${fields.id}`, body);
    },

    async expireTokens(kind, userId) {
      await database.query(
        `update tokens set expires_at = now() - interval '1 second'
         where kind in ('access', $1) and sign_in_id in (select id from sign_ins where user_id = $2)`,
        [kind, userId],
      );
    },

    async readTables() {
      const tables = emptyTables();
      for (const entity of ENTITIES) {
        tables[entity] = await readTable(entity);
      }
      return tables;
    },

    readHistory: async (entity, id) =>
      (await callApi(adminId, 'GET', `/${entity}/${id}/history`)).entries,

    async hasFile(key) {
      const url = `${server.url}/media/${key}`;
      return (await transport.download({url, headers: getHeaders(adminId)})).status === 200;
    },

    async close() {
      await database.end();
      await server.close();
    },
  };
}
