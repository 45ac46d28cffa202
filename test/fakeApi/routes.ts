import {
  batchSchema,
  conflict,
  createReplyCompactor,
  ENTITIES,
  findVisible,
  forbidden,
  notFound,
  parseOrRefuse,
  Refusal,
  viewOf,
  type Actor,
} from '@leadline/domain';
import * as accounts from './accounts';
import type {Database} from './database';
import type {Faults} from './faults';
import {readFile, storeFile} from './media';
import {pull, readHistory} from './reading';
import {deleteRecord, putRecord} from './writing';

export interface Call {
  method: string;
  /** With its query. */
  path: string;
  accessToken?: string;
  idempotencyKey?: string;
  body?: unknown;
  file?: Uint8Array;
}

export interface Reply {
  status: number;
  body?: unknown;
  file?: {type: string; content: Buffer};
}

interface Server {
  db: Database;
  faults: Faults;
}

const ok = (body: unknown): Reply => ({status: 200, body});
const NO_CONTENT: Reply = {status: 204};

export function replyToRefusal(error: unknown): Reply {
  if (error instanceof Refusal) {
    return {status: error.status, body: error.body};
  }
  throw error;
}

/** `PUT /reports/r1` has the route `PUT /reports/:id`. */
function addressOf({method, path}: Call) {
  const [pathname = '', search] = path.split('?');
  const [, first, id = ''] = pathname.split('/');
  const pattern = first === 'auth' ? pathname : pathname.replace(/^(\/[^/]+)\/[^/]+/, '$1/:id');
  const entity = ENTITIES.find(name => name === first)!;
  const query = Object.fromEntries(new URLSearchParams(search));
  return {route: `${method} ${pattern}`, entity, id, query};
}

function actorOf(db: Database, call: Call, route: string): Actor {
  const {userId} = accounts.acceptToken(db, 'access', call.accessToken);
  if (db.account(userId).mustChangePassword && route !== 'GET /me') {
    throw forbidden('password_change_required');
  }
  return db.actor(userId);
}

/** The calls that a batch can carry. */
async function answerSyncCall({db, faults}: Server, call: Call): Promise<Reply> {
  const {route, entity, id, query} = addressOf(call);
  const actor = () => actorOf(db, call, route);
  switch (route.replace(`/${entity}`, '/:entity')) {
    case 'GET /me':
      return ok(accounts.me(db, actor()));
    case 'GET /:entity':
      return ok(pull(db, actor(), entity, query));
    case 'GET /:entity/:id/history':
      return ok(await readHistory(db, actor(), entity, id));
    case 'PUT /:entity/:id':
      if (faults.takeConflict(call)) {
        const current = await findVisible(entity, id, {actor: actor(), facts: db.facts});
        throw conflict('stale', current && viewOf(actor(), entity, current));
      }
      return ok(await putRecord(db, actor(), {...call, entity, id, body: call.body}));
    case 'DELETE /:entity/:id':
      await deleteRecord(db, actor(), entity, id);
      return NO_CONTENT;
    default:
      throw notFound();
  }
}

async function handleBatch(server: Server, {accessToken, body}: Call): Promise<Reply> {
  accounts.acceptToken(server.db, 'access', accessToken);
  const replies: Reply[] = [];
  const {calls, compact} = parseOrRefuse(batchSchema, body);
  for (const {after = [], ...call} of calls) {
    const canRun = after.every(index => (replies[index]?.status ?? 424) < 400);
    replies.push(
      canRun
        ? await answerSyncCall(server, {...call, accessToken}).catch(replyToRefusal)
        : replyToRefusal(new Refusal(424, 'skipped')),
    );
  }
  return ok({replies: compact ? replies.map(createReplyCompactor(calls)) : replies});
}

export async function answer(server: Server, call: Call): Promise<Reply> {
  const {db} = server;
  const {route, id} = addressOf(call);
  const token = () => accounts.acceptToken(db, 'access', call.accessToken);
  const actor = () => actorOf(db, call, route);
  switch (route) {
    case 'GET /health':
      return ok({status: 'ok'});
    case 'POST /auth/login':
      return ok(accounts.login(db, call.body));
    case 'POST /auth/refresh':
      return ok(accounts.refresh(db, call.body));
    case 'POST /auth/logout': {
      const {signInId} = token();
      accounts.endTokens(db, other => other.signInId === signInId);
      return NO_CONTENT;
    }
    case 'POST /auth/password':
      accounts.changePassword(db, token(), call.body);
      return NO_CONTENT;
    case 'POST /users/:id/password-reset':
      return ok(await accounts.resetPassword(db, actor(), id));
    case 'GET /activity':
      return ok(accounts.activity(db, actor()));
    case 'POST /media': {
      const uploader = actor();
      if (!call.file) {
        throw new Refusal(400, 'malformed');
      }
      return ok({key: storeFile(db, uploader, call.file)});
    }
    case 'GET /media/:id':
      return {status: 200, file: readFile(db, actor(), id)};
    case 'POST /batch':
      return handleBatch(server, call);
    default:
      return answerSyncCall(server, call);
  }
}
