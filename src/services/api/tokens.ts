import {Refusal, signInSchema, type SignIn} from '@leadline/domain';
import type {Device, Keychain, Network} from '../device';
import {orStorageFailure} from '../storage';
import {Unreachable} from './reply';
import {request} from './request';

// A minute short of the server's limit, so that no photo is sent only to meet a 401.
const ACCESS_LIFE_MS = 14 * 60_000;

interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
  issuedAt: number;
}

export async function requestSignIn(network: Network, path: string, body: object): Promise<SignIn> {
  const {data} = signInSchema.safeParse(await request(network, {method: 'POST', path, body}));
  if (!data) {
    throw new Unreachable('The reply holds no tokens.');
  }
  return data;
}

const tokensOf = ({user, accessToken, refreshToken}: SignIn, issuedAt: number): Tokens => ({
  userId: user.id,
  accessToken,
  refreshToken,
  issuedAt,
});

export const storeTokens = (keychain: Keychain, signIn: SignIn, issuedAt: number) =>
  orStorageFailure(keychain.write(JSON.stringify(tokensOf(signIn, issuedAt))));

const isUnauthorized = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status === 401;

const isTokenRejected = (error: unknown) =>
  isUnauthorized(error) && error.body.code !== 'deactivated';

export interface AuthorizerOptions {
  device: Device;
  userId: string;
  now(): number;
  onSignInEnded(refusal: Refusal): void;
}

type AuthorizedCall<T> = (headers: Record<string, string>) => Promise<T>;

export function createAuthorizer({device, userId, now, onSignInEnded}: AuthorizerOptions) {
  let cachedTokens: Tokens | undefined;
  let pendingRefresh: Promise<Tokens> | undefined;
  let ownsKeychain = true;

  async function loadTokens(): Promise<Tokens> {
    if (!cachedTokens) {
      const stored: Tokens | null = JSON.parse(
        (await orStorageFailure(device.keychain.read())) ?? 'null',
      );
      // On a shared device, the keychain may already store another user's tokens.
      if (stored?.userId !== userId) {
        throw new Refusal(401, 'signed_out');
      }
      cachedTokens ??= stored;
    }
    return cachedTokens;
  }

  async function rotateTokens({refreshToken}: Tokens): Promise<Tokens> {
    const signIn = await requestSignIn(device.network, '/auth/refresh', {refreshToken});
    // Stored before first use, because that use revokes the previous refresh token.
    if (ownsKeychain) {
      await storeTokens(device.keychain, signIn, now());
    }
    cachedTokens = tokensOf(signIn, now());
    return cachedTokens;
  }

  async function getRefreshedTokens(staleTokens: Tokens): Promise<Tokens> {
    if (cachedTokens && cachedTokens !== staleTokens) {
      return pendingRefresh ?? cachedTokens;
    }
    return (pendingRefresh ??= rotateTokens(staleTokens).finally(() => {
      pendingRefresh = undefined;
    }));
  }

  const isExpired = (tokens: Tokens) => now() - tokens.issuedAt > ACCESS_LIFE_MS;

  async function callWithRefresh<T>(call: AuthorizedCall<T>): Promise<T> {
    const callWith = ({accessToken}: Tokens) => call({Authorization: `Bearer ${accessToken}`});
    const storedTokens = await loadTokens();
    const tokens = isExpired(storedTokens) ? await getRefreshedTokens(storedTokens) : storedTokens;
    try {
      return await callWith(tokens);
    } catch (error) {
      if (!isTokenRejected(error)) {
        throw error;
      }
    }
    const refreshedTokens = await getRefreshedTokens(tokens);
    try {
      return await callWith(refreshedTokens);
    } catch (error) {
      // Expiry during a slow upload or a suspension of the app must not end the session.
      if (isTokenRejected(error) && isExpired(refreshedTokens)) {
        throw new Unreachable('The refreshed access token expired before the request arrived.');
      }
      throw error;
    }
  }

  return {
    async authorized<T>(call: AuthorizedCall<T>): Promise<T> {
      try {
        return await callWithRefresh(call);
      } catch (error) {
        if (isUnauthorized(error) && ownsKeychain) {
          onSignInEnded(error);
        }
        throw error;
      }
    },

    /** Stops writing to the keychain. The tokens stay in memory for the `logOut` request. */
    async releaseKeychain(): Promise<void> {
      ownsKeychain = false;
      await loadTokens().catch(() => {});
    },
  };
}

export type Authorized = ReturnType<typeof createAuthorizer>['authorized'];
