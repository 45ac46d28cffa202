import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';

// A pre-shared key gives a real TLS connection without a certificate to generate or commit.
const TLS_OPTIONS = {ciphers: 'PSK+HIGH', maxVersion: 'TLSv1.2'} as const;
const PRE_SHARED_KEY = randomBytes(32);

/** A TLS-terminating proxy for `serverUrl` that reports its clients as `clientAddress`. */
export async function startTlsProxy(serverUrl: string, clientAddress: string) {
  function forwardRequest(request, response) {
    const forwardedFor = [request.headers['x-forwarded-for'], clientAddress].filter(Boolean);
    const headers = {
      ...request.headers,
      'x-forwarded-for': forwardedFor.join(', '),
      'x-forwarded-proto': 'https',
    };
    const upstreamRequest = http.request(serverUrl + request.url, {
      method: request.method,
      headers,
    });
    request.pipe(upstreamRequest).on('response', upstreamResponse => {
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
  }

  const proxy = https.createServer(
    {...TLS_OPTIONS, pskCallback: () => PRE_SHARED_KEY},
    forwardRequest,
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    async post(path: string, body: object, headers = {}) {
      const request = https.request(`https://127.0.0.1:${proxy.address().port}${path}`, {
        ...TLS_OPTIONS,
        pskCallback: () => ({psk: PRE_SHARED_KEY, identity: 'test'}),
        checkServerIdentity: () => undefined,
        method: 'POST',
        headers: {'content-type': 'application/json', ...headers},
      });
      const [response] = await once(request.end(JSON.stringify(body)), 'response');
      await once(response.resume(), 'end');
      return {status: response.statusCode, headers: response.headers};
    },
    close: () => once(proxy.close(), 'close'),
  };
}
