import {gunzipSync} from 'node:zlib';
import {Limits, Refusal} from '@leadline/domain';
import type {Call, Reply} from './routes';

export interface WireRequest {
  method: string;
  url: string;
  headers?: RequestInit['headers'];
  body?: RequestInit['body'];
  file?: Uint8Array;
  signal?: AbortSignal | null;
}

export interface WireReply {
  status: number;
  type: string;
  content: string | Buffer;
}

function readJson(body: string | Uint8Array, encoding: string | null): unknown {
  try {
    const text = encoding === 'gzip' ? gunzipSync(body) : body;
    if (Buffer.byteLength(text) <= Limits.jsonBytes) {
      return JSON.parse(Buffer.from(text).toString());
    }
  } catch {
    throw new Refusal(400, 'malformed');
  }
  throw new Refusal(413, 'too_large');
}

export async function readCall({method, url, body, file, ...request}: WireRequest): Promise<Call> {
  const headers = new Headers(request.headers);
  const call = {
    method,
    path: url.replace(/^\w+:\/\/[^/]+/, ''),
    accessToken: headers.get('authorization')?.match(/^Bearer (.+)$/)?.[1],
    idempotencyKey: headers.get('idempotency-key') ?? undefined,
  };
  if (body instanceof FormData) {
    const part = body.get('file');
    return part instanceof Blob ? {...call, file: new Uint8Array(await part.arrayBuffer())} : call;
  }
  if (!body) {
    return {...call, file};
  }
  if (!headers.get('content-type')?.startsWith('application/json')) {
    throw new Refusal(415, 'malformed');
  }
  return {...call, body: readJson(body as string | Uint8Array, headers.get('content-encoding'))};
}

export function writeReply({status, body, file}: Reply): WireReply {
  return {status, type: 'application/json', content: JSON.stringify(body) ?? '', ...file};
}

/** Like React Native's, it has no stream, so reading it takes no turn of the event loop. */
export function asResponse({status, type, content}: WireReply): Response {
  return {
    status,
    ok: status < 300,
    headers: new Headers({'content-type': type}),
    text: async () => content.toString(),
    json: async () => JSON.parse(content.toString()),
    arrayBuffer: async () => new Uint8Array(Buffer.from(content)).buffer,
  } as Response;
}
