import {
  ENTITIES,
  field,
  historySchema,
  idempotencyKeySchema,
  inputSchemas,
  meSchema,
  pageQuerySchema,
  pageSchema,
  parseOrRefuse,
  recordSchemas,
  type Entity,
} from '@leadline/domain';
import type {FastifySchema} from 'fastify';
import {z} from 'zod';
import type {Caller} from '../accounts/caller';
import {readMe} from '../accounts/me';
import {noContent, type Api, type OpenTo, type Services} from '../http/api';
import {readHistory} from '../records/history';
import {readPage} from '../records/pages';
import type {Step} from '../writing/queue';

/** A request as its handler sees it, whether it came alone or in a batch. Nothing is checked yet. */
interface Call {
  caller: Caller;
  id: string;
  query: unknown;
  body: unknown;
  idempotencyKey: unknown;
  step?: Step;
}

export interface CallRoute {
  method: 'GET' | 'PUT' | 'DELETE';
  url: string;
  openTo?: OpenTo;
  schema: FastifySchema;
  /** Gives the reply's body, or nothing for a 204. */
  answer(call: Call): Promise<object | undefined>;
}

const params = z.object({id: field.id});
const optionalKey = idempotencyKeySchema.optional();
const inputs: Partial<Record<Entity, z.ZodType>> = inputSchemas;

function buildEntityRoutes(entity: Entity, {db, writes}: Services): CallRoute[] {
  const record = recordSchemas[entity];
  return [
    {
      method: 'GET',
      url: `/${entity}`,
      schema: {
        summary: 'What has changed since a cursor',
        querystring: pageQuerySchema,
        response: {200: pageSchema(entity)},
      },
      answer: ({caller, query}) =>
        readPage(db, caller, entity, parseOrRefuse(pageQuerySchema, query)),
    },
    {
      method: 'PUT',
      url: `/${entity}/:id`,
      schema: {
        summary: entity in inputs ? 'Create or change a record' : 'Always refused',
        params,
        headers: z.object({'idempotency-key': optionalKey}),
        body: inputs[entity] ?? z.unknown(),
        response: {200: z.object({...record.shape, replaced: record.optional()})},
      },
      answer({caller, id, body, step, ...call}) {
        const idempotencyKey = parseOrRefuse(optionalKey, call.idempotencyKey);
        const userId = caller.actor.id;
        return writes.push({method: 'PUT', userId, entity, id, body, idempotencyKey}, step);
      },
    },
    {
      method: 'DELETE',
      url: `/${entity}/:id`,
      schema: {summary: 'Delete a draft of your own', params, response: noContent},
      answer: ({caller, id, step}) =>
        writes.push({method: 'DELETE', userId: caller.actor.id, entity, id}, step),
    },
    {
      method: 'GET',
      url: `/${entity}/:id/history`,
      schema: {
        summary: 'Each version of a record, oldest first',
        params,
        response: {200: historySchema(entity)},
      },
      answer: async ({caller, id}) => ({entries: await readHistory(db, caller.actor, entity, id)}),
    },
  ];
}

/** The routes that are available both directly and in a batch. */
export function buildCallRoutes(services: Services): CallRoute[] {
  const me: CallRoute = {
    method: 'GET',
    url: '/me',
    openTo: 'temporary password',
    schema: {summary: 'Your account, and what a sync must know', response: {200: meSchema}},
    answer: ({caller}) => readMe(services.db, caller, services.firm),
  };
  return [me, ...ENTITIES.flatMap(entity => buildEntityRoutes(entity, services))];
}

export const statusOf = (body: unknown) => (body ? 200 : 204);

export function addCallRoutes(app: Api, services: Services): void {
  for (const {answer, openTo, ...route} of buildCallRoutes(services)) {
    app.route<{Params: {id?: string}}>({
      ...route,
      config: {openTo},
      // The rules check the input themselves, after access and replay.
      validatorCompiler: () => () => true,
      async handler({caller, params: {id = ''}, query, body, headers}, reply) {
        const idempotencyKey = headers['idempotency-key'];
        const answered = await answer({caller, id, query, body, idempotencyKey});
        return reply.code(statusOf(answered)).send(answered);
      },
    });
  }
}
