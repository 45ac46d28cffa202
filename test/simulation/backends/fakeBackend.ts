import {createFakeApi} from '../../fakeApi';
import type {Backend} from './types';

export function createFakeBackend(now: () => number, pageSize: number): Backend {
  const api = createFakeApi({now, pageSize});
  return {
    transport: api,
    createUser: async (id, role) => api.addUser({id, role}),
    putRecord: (userId, entity, fields) => api.as(userId).put(entity, fields),
    expireTokens: async (kind, userId) => api.expireTokens(kind, userId),
    readTables: async () => api.tables,
    readHistory: async (entity, id) => api.history(entity, id),
    hasFile: async key => api.files.has(key),
  };
}
