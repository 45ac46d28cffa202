import {Limits, type Firm} from '@leadline/domain';
import fastify from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {createAuthenticator, requireOwnPassword} from './accounts/caller';
import type {Database} from './database/connect';
import type {Api} from './http/api';
import {loggingOptions} from './http/logging';
import {sendRefusal} from './http/refusals';
import {setUpWire} from './http/wire';
import {addAccountRoutes} from './routes/accounts';
import {addBatchRoute} from './routes/batch';
import {addCallRoutes} from './routes/calls';
import {addHealthRoute} from './routes/health';
import {addMediaRoutes} from './routes/media';
import type {Settings} from './settings';
import {WriteQueue} from './writing/queue';

/** A request may take as long as a ship's link needs, so long as it keeps moving. */
const LONGEST_SILENCE_MS = 120_000;

export function createApp({logLevel, trustProxy}: Pick<Settings, 'logLevel' | 'trustProxy'>): Api {
  return fastify({
    ...loggingOptions(logLevel),
    trustProxy,
    bodyLimit: Limits.jsonBytes,
    connectionTimeout: LONGEST_SILENCE_MS,
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  }).withTypeProvider<ZodTypeProvider>();
}

export async function addRoutes(app: Api, db: Database, firm: Firm): Promise<void> {
  await setUpWire(app);

  const authenticate = createAuthenticator(db);
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const {openTo} = request.routeOptions.config;
    if (openTo === 'anyone' || request.is404) {
      return;
    }
    request.caller = await authenticate(request.headers.authorization);
    if (!openTo) {
      requireOwnPassword(request.caller.account);
    }
  });

  const services = {db, firm, authenticate, writes: new WriteQueue(db, firm)};
  addHealthRoute(app, services);
  addAccountRoutes(app, services);
  addCallRoutes(app, services);
  addBatchRoute(app, services);
  await app.register(addMediaRoutes, services);
}
