import type {RequestListener} from 'node:http';
import type {Firm} from '@leadline/domain';
import {addRoutes, connect, createApp} from '@leadline/server';

export interface MountedApi {
  handle: RequestListener;
  close(): Promise<void>;
}

/** The real API without a port of its own, so that it can share one with the app. */
export async function mountApi(databaseUrl: string, firm: Firm): Promise<MountedApi> {
  const db = connect(databaseUrl);
  const app = createApp({logLevel: 'warn', trustProxy: undefined});
  await addRoutes(app, db, firm);
  await app.ready();
  return {
    handle: (request, response) => app.routing(request, response),
    async close() {
      await app.close();
      await db.destroy();
    },
  };
}
