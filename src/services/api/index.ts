import {accountEndpoints} from './endpoints/accounts';
import {mediaEndpoints} from './endpoints/media';
import {recordEndpoints} from './endpoints/records';
import {request, type Send} from './request';
import {createAuthorizer, type AuthorizerOptions} from './tokens';

export type {MediaSize} from './endpoints/media';
export {pageCall} from './endpoints/records';
export {errorFor, isSuccess, Unreachable} from './reply';
export {TIMEOUT_MS} from './request';
export {requestSignIn, storeTokens} from './tokens';

/** The server, as one signed-in user reaches it. */
export function createApi(options: AuthorizerOptions) {
  const {device} = options;
  const {authorized, leaveKeychain} = createAuthorizer(options);
  const send: Send = call => authorized(headers => request(device.network, {...call, headers}));
  return {
    ...accountEndpoints(send),
    ...recordEndpoints(send),
    ...mediaEndpoints(device, authorized),
    leaveKeychain,
  };
}

export type Api = ReturnType<typeof createApi>;
