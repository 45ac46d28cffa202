import {Refusal, type RefusalBody} from '@leadline/domain';

/** No usable answer came from our server, so the same call is worth making again. */
export class Unreachable extends Error {}

const isRefusalBody = (body: unknown): body is RefusalBody =>
  typeof body === 'object' && body !== null && 'code' in body && 'message' in body;

export const isSuccess = (status: number) => status >= 200 && status < 300;

export function errorFor(status: number, body: unknown): Refusal | Unreachable {
  if (status >= 400 && status < 500 && status !== 408 && isRefusalBody(body)) {
    const isBusy = status === 429 && body.code !== 'too_many_tries';
    return isBusy ? new Unreachable(body.message) : new Refusal(status, body.code, body);
  }
  // A proxy's own size limit answers in HTML, and would answer the same for ever.
  return status === 413 ? new Refusal(413, 'too_large') : new Unreachable(`HTTP ${status}`);
}

/** The JSON of a success. Anything that is not JSON, such as a captive portal's page, is not ours. */
export function readReply(status: number, text: string): unknown {
  let body: unknown;
  try {
    body = status === 204 ? undefined : JSON.parse(text);
  } catch {
    throw errorFor(status, undefined);
  }
  if (!isSuccess(status)) {
    throw errorFor(status, body);
  }
  return body;
}

/** Gives up on a transfer after `ms` without a call to `keepAlive`. */
export async function withDeadline<T>(
  ms: number,
  transfer: (signal: AbortSignal, keepAlive: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, ms);
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, ms);
    });
  } catch (error) {
    throw new Unreachable(String(error));
  } finally {
    clearTimeout(timer);
  }
}
