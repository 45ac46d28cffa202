import {parse as parseQuery} from 'node:querystring';
import {Readable} from 'node:stream';
import {
  batchReplySchema,
  batchSchema,
  createReplyCompactor,
  notFound,
  type BatchCall,
  type BatchReply,
} from '@leadline/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {requireOwnPassword, type Caller} from '../accounts/caller';
import type {Api, Services} from '../http/api';
import {refusalFor} from '../http/refusals';
import {requireClearWay, type Step} from '../writing/queue';
import {buildCallRoutes, statusOf} from './calls';

/** A reply longer than this is sent as it is made, at the pace that the client reads it. */
const LONGEST_HELD_REPLY = 256 * 1024;

const NO_SUCH_STEP: Step = {after: [], failed: true};

function createBatchRunner(services: Services) {
  const routes = new Map(
    buildCallRoutes(services).map(route => [`${route.method} ${route.url}`, route]),
  );

  function dispatchCall(
    {method, path, body, idempotencyKey}: BatchCall,
    caller: Caller,
    step: Step,
  ) {
    requireClearWay(step);
    const [, resource, id = '', suffix, search = ''] =
      /^(\/[^/?]+)(?:\/([^/?]+))?([^?]*)(?:\?(.*))?$/.exec(path) ?? [];
    const route = routes.get(`${method} ${resource}${id && '/:id'}${suffix}`);
    if (!route) {
      throw notFound();
    }
    if (!route.openTo) {
      requireOwnPassword(caller.account);
    }
    return route.answer({caller, id, query: parseQuery(search), body, idempotencyKey, step});
  }

  /** Consecutive writes are queued together, to share a transaction. A read waits for them. */
  return async function* runBatch(request: FastifyRequest, calls: BatchCall[]) {
    let caller: Caller | undefined = request.caller;
    const steps: Step[] = [];
    const writes: Promise<BatchReply>[] = [];

    async function runCall(call: BatchCall): Promise<BatchReply> {
      const after = (call.after ?? []).map(index => steps[index] ?? NO_SUCH_STEP);
      const step = {after, failed: false};
      steps.push(step);
      try {
        const currentCaller =
          call.method === 'GET'
            ? (caller ??= await services.authenticate(request.headers.authorization))
            : request.caller;
        const body = await dispatchCall(call, currentCaller, step);
        return {status: statusOf(body), body};
      } catch (error) {
        step.failed = true;
        const {status, body} = refusalFor(error, request.log);
        return {status, body};
      }
    }

    for (const call of calls) {
      if (call.method === 'GET') {
        yield* writes.splice(0);
        yield runCall(call);
      } else {
        writes.push(runCall(call));
        // A write advances `caller.clock` and can change `caller.actor`, so the next read reloads it.
        caller = undefined;
      }
    }
    yield* writes;
  };
}

async function* compactReplies(calls: BatchCall[], replies: AsyncIterable<BatchReply>) {
  const compactReply = createReplyCompactor(calls);
  for await (const reply of replies) {
    yield compactReply(reply);
  }
}

async function* asJson(replies: AsyncIterable<BatchReply>) {
  let text = '{"replies":[';
  let separator = '';
  for await (const reply of replies) {
    text += separator + JSON.stringify(reply);
    separator = ',';
    if (text.length > LONGEST_HELD_REPLY) {
      yield text;
      text = '';
    }
  }
  yield `${text}]}`;
}

async function sendJson(reply: FastifyReply, pieces: AsyncGenerator<string, void>) {
  const first = (await pieces.next()).value ?? '';
  reply.type('application/json');
  if (first.length <= LONGEST_HELD_REPLY) {
    return reply.send(first);
  }
  const stream = Readable.from(pieces, {objectMode: false});
  stream.unshift(first);
  return reply.send(stream);
}

export function addBatchRoute(app: Api, services: Services): void {
  const runBatch = createBatchRunner(services);
  app.post(
    '/batch',
    {
      config: {openTo: 'temporary password'},
      schema: {
        summary: 'Run /me and entity calls in order, each on its own',
        body: batchSchema,
        response: {200: z.object({replies: z.array(batchReplySchema)})},
      },
    },
    (request, reply) => {
      const {calls, compact} = request.body;
      const replies = runBatch(request, calls);
      return sendJson(reply, asJson(compact ? compactReplies(calls, replies) : replies));
    },
  );
}
