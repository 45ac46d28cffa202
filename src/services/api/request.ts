import {gzipSync, strToU8} from 'fflate';
import type {Network} from '../device';
import {readReply, withDeadline} from './reply';

export const TIMEOUT_MS = 30_000;
const SMALLEST_WORTH_COMPRESSING = 400;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

function encode(body: unknown) {
  const json = JSON.stringify(body);
  const headers = {'Content-Type': 'application/json'};
  return json.length < SMALLEST_WORTH_COMPRESSING
    ? {headers, data: json}
    : {
        headers: {...headers, 'Content-Encoding': 'gzip'},
        data: gzipSync(strToU8(json), {mtime: 0}),
      };
}

/** Resolves with the reply's JSON, or rejects with a `Refusal` or `Unreachable`. */
export async function request<T>(network: Network, call: ApiRequest): Promise<T> {
  const payload = call.body === undefined ? undefined : encode(call.body);
  const {status, text} = await withDeadline(call.timeoutMs ?? TIMEOUT_MS, async signal => {
    const response = await network.fetch(network.serverUrl + call.path, {
      method: call.method,
      headers: {...payload?.headers, ...call.headers},
      body: payload?.data,
      signal,
    });
    return {status: response.status, text: await response.text()};
  });
  return readReply(status, text) as T;
}

/** `request` as the signed-in user. */
export type Send = <T>(call: ApiRequest) => Promise<T>;
