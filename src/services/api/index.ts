import {createAccountEndpoints} from './endpoints/accounts';
import {createMediaEndpoints} from './endpoints/media';
import {createRecordEndpoints} from './endpoints/records';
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
  const {authorized, releaseKeychain} = createAuthorizer(options);
  const send: Send = call => authorized(headers => request(device.network, {...call, headers}));
  return {
    ...createAccountEndpoints(send),
    ...createRecordEndpoints(send),
    ...createMediaEndpoints(device, authorized),
    releaseKeychain,
  };
}

export type Api = ReturnType<typeof createApi>;
