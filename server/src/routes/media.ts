import multipart from '@fastify/multipart';
import {Limits, MEDIA_TYPES, mediaTypeOf, Refusal, requireReach} from '@leadline/domain';
import type {FastifyError, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Api, Services} from '../http/api';
import {readFile, storeFile} from '../media/files';
import {inspectFile} from '../media/inspect';

/** Content types that declare no format. A part with no Content-Type is parsed as `text/plain`. */
const UNSPECIFIED_TYPES = ['application/octet-stream', 'text/plain'];

/** The file limit, plus room for the multipart boundaries, headers and other fields. */
const MAX_UPLOAD_BYTES = Limits.fileBytes + 64 * 1024;

function refuseUpload(error: FastifyError): never {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    throw new Refusal(413, 'file_too_large');
  }
  // A full or missing temporary folder is our fault, and the phone should try again.
  const isOurs = 'syscall' in error && error.syscall !== 'read';
  throw isOurs ? error : new Refusal(400, 'malformed');
}

/** Streams to a temporary file, so that a slow upload holds no memory or database connection. */
async function receiveFile(request: FastifyRequest) {
  if (!request.isMultipart()) {
    throw new Refusal(415, 'malformed');
  }
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
    throw new Refusal(413, 'file_too_large');
  }
  const {files} = await request.saveRequestFiles().catch(refuseUpload);
  const upload = files.find(file => file.fieldname === 'file');
  if (!upload) {
    throw new Refusal(400, 'malformed');
  }
  const file = await inspectFile(upload.filepath);
  if (!UNSPECIFIED_TYPES.includes(upload.mimetype) && upload.mimetype !== mediaTypeOf(file.key)) {
    throw new Refusal(415, 'file_type');
  }
  return file;
}

/** A plugin of its own, so that no other route accepts multipart bodies. */
export async function addMediaRoutes(app: Api, {db}: Services): Promise<void> {
  await app.register(multipart, {
    limits: {fileSize: Limits.fileBytes, files: 1, fields: 10, fieldSize: 1024},
  });
  app.addHook('onRequest', async ({caller}) => requireReach(caller.actor, 'expenses'));

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a JPEG, PNG or PDF',
        consumes: ['multipart/form-data'],
        body: z.object({file: z.file()}),
        response: {200: z.object({key: z.string()})},
      },
      validatorCompiler: () => () => true,
      decompress: false,
    },
    async request => {
      const file = await receiveFile(request);
      await storeFile(db, request.caller.actor.id, file);
      return {key: file.key};
    },
  );

  app.get(
    '/media/:key',
    {
      schema: {
        summary: 'A file, or its thumbnail',
        params: z.object({key: z.string()}),
        querystring: z.object({size: z.literal('thumb').optional()}),
        produces: Object.values(MEDIA_TYPES),
        response: {200: z.unknown().describe('The file')},
      },
    },
    async ({caller, params: {key}, query}, reply) => {
      const {size, content} = await readFile(db, caller.actor, key, query.size === 'thumb');
      return reply.type(mediaTypeOf(key)).header('content-length', size).send(content);
    },
  );
}
