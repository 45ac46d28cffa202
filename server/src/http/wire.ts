import {constants} from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import {notFound, parseOrRefuse} from '@leadline/domain';
import type {z} from 'zod';
import type {Api} from './api';
import {sendRefusal} from './refusals';

// No page is served, and every header is paid for on a satellite link at each sync.
const FEW_HEADERS = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  strictTransportSecurity: {includeSubDomains: false},
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
} as const;

function acceptOnlyJson(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name the type on a DELETE or a bare POST too.
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => (text ? parseJson(request, text, done) : done(null, undefined)),
  );
}

/** How requests are read and replies are written, on every route. */
export async function setUpWire(app: Api): Promise<void> {
  acceptOnlyJson(app);
  app.setValidatorCompiler<z.ZodType>(({schema}) => value => ({
    value: parseOrRefuse(schema, value),
  }));
  // Reply schemas type the handlers and describe the API. Records were checked on their way in.
  app.setSerializerCompiler(() => value => JSON.stringify(value));
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(notFound(), request, reply));

  await app.register(helmet, FEW_HEADERS);
  // A phone's HTTP cache outlives a sign-out and is shared by everyone who uses the phone.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
    threshold: 512,
    brotliOptions: {
      params: {[constants.BROTLI_PARAM_QUALITY]: 4, [constants.BROTLI_PARAM_LGWIN]: 19},
    },
  });
}
