import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';

/** Messages and PostgreSQL's details can quote what a user wrote, so an error is logged without. */
function withoutText(error: Error & {code?: string; constraint?: string}) {
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .+$/gm) ?? [];
  const {code, constraint} = error;
  return {type: error.constructor.name, message: '', code, constraint, stack: frames.join('\n')};
}

/** One line a request, which names the route and nothing that the client chose. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const {statusCode: status, elapsedTime} = reply;
    const userId = request.caller?.actor.id;
    const line = {req: request, status, ms: Math.round(elapsedTime), userId, err: err ?? undefined};
    reply.log.info(line, 'answered');
  }
}

export const loggingOptions = (level: string) => ({
  logController: new RequestLog(),
  logger: {
    level,
    serializers: {
      err: withoutText,
      req: ({method, routeOptions}: FastifyRequest) => ({method, url: routeOptions.url}),
    },
  },
});
