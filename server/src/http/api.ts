import type {IncomingMessage, Server, ServerResponse} from 'node:http';
import type {Firm} from '@leadline/domain';
import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';
import type {Authenticate, Caller} from '../accounts/caller';
import type {Database} from '../database/connect';
import type {WriteQueue} from '../writing/queue';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Services {
  db: Database;
  firm: Firm;
  authenticate: Authenticate;
  writes: WriteQueue;
}

/** Who reaches a route besides those who are signed in with a password of their own. */
export type OpenTo = 'anyone' | 'temporary password';

export const noContent = {204: z.undefined().describe('Done')};

declare module 'fastify' {
  interface FastifyContextConfig {
    openTo?: OpenTo;
  }

  interface FastifyRequest {
    /** Missing only on routes that are open to anyone. */
    caller: Caller;
  }
}
