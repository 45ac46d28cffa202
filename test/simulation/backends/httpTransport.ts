import {once} from 'node:events';
import {request} from 'node:http';
import {buffer} from 'node:stream/consumers';
import type {Transport} from './types';

const BOUNDARY = 'simulation-boundary';

/** Uses `node:http` because `fetch` depends on the global timers that the simulation replaces. */
async function sendRequest(url: string, {method = 'GET', headers, body = undefined}) {
  const [response] = await once(request(url, {method, headers}).end(body), 'response');
  return {status: response.statusCode, bytes: await buffer(response)};
}

function encodeMultipart(bytes: Uint8Array): Buffer {
  const header = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="upload"`;
  const footer = `\r\n--${BOUNDARY}--\r\n`;
  return Buffer.concat([Buffer.from(`${header}\r\n\r\n`), bytes, Buffer.from(footer)]);
}

export function createHttpTransport(serverUrl: string): Transport {
  return {
    url: serverUrl,
    async fetch(url, init) {
      const {status, bytes} = await sendRequest(url, init);
      return {status, text: async () => bytes.toString()} as Response;
    },
    async upload({url, headers, bytes}) {
      const response = await sendRequest(url, {
        method: 'POST',
        headers: {...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`},
        body: encodeMultipart(bytes),
      });
      return {status: response.status, body: response.bytes.toString()};
    },
    download: ({url, headers}) => sendRequest(url, {headers}),
  };
}
