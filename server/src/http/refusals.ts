import {Refusal} from '@leadline/domain';
import type {FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest} from 'fastify';

/** What the client is told of an error. Only a fault of our own is logged. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500} = error as FastifyError;
  if (statusCode === 413) {
    return new Refusal(413, 'too_large');
  }
  if (statusCode < 500) {
    return new Refusal(statusCode === 415 ? 415 : 400, 'malformed');
  }
  log.error({err: error}, 'fault');
  return new Refusal(500, 'server_fault');
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const {status, body} = refusalFor(error, request.log);
  reply.code(status).send(body);
}
