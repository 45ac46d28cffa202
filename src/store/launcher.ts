import {isErased, type Credentials, type Refusal} from '@leadline/domain';
import {requestSignIn, storeTokens} from '../services/api';
import {createQueue, finishAll} from '../services/concurrency';
import type {Device} from '../services/device';
import {createStoredValue, orStorageFailure} from '../services/storage';
import {CACHE_ROOT, SESSION_KEY} from './persistence/keys';
import {deleteUserData} from './persistence/userData';
import {newSession, type Session} from './slices/session';
import {openWorkspace, type Workspace} from './workspace';

/** Why the server ended the sign-in. */
export type SignOutReason = 'deactivated' | 'erased' | 'ended';

type Phase =
  | {name: 'loading'}
  | {name: 'unreadable'}
  | {name: 'signedOut'; reason?: SignOutReason}
  | {name: 'signedIn'; workspace: Workspace};

function getSignOutReason({body: {code, user}}: Refusal): SignOutReason {
  if (code !== 'deactivated') {
    return 'ended';
  }
  return user && isErased(user) ? 'erased' : 'deactivated';
}

/** Manages the app's `Phase`: opens a workspace at launch or sign-in, and closes it at sign-out. */
export function createLauncher(device: Device, now: () => number = () => Date.now()) {
  const {storage, keychain, network} = device;
  const storedSession = createStoredValue<Session>(device, SESSION_KEY);
  const listeners = new Set<() => void>();
  const runExclusive = createQueue();
  let phase: Phase = {name: 'loading'};

  function setPhase(next: Phase) {
    phase = next;
    listeners.forEach(listener => listener());
  }

  async function clearTokensAndCache(): Promise<void> {
    await keychain.clear();
    const cacheKeys = (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_ROOT));
    await finishAll(cacheKeys.map(key => storage.removeItem(key)));
  }

  const endSession = (workspace: Workspace, refusal?: Refusal) =>
    runExclusive(async () => {
      if (phase.name !== 'signedIn' || phase.workspace !== workspace) {
        return;
      }
      const reason = refusal && getSignOutReason(refusal);
      const userId = workspace.store.getState().stored.session.user.id;
      await workspace.close(refusal?.body.epoch);
      try {
        if (reason === 'erased') {
          // This precedes the session's removal, so that an interrupted deletion runs again.
          await orStorageFailure(deleteUserData(device, userId));
        }
        await orStorageFailure(storage.removeItem(SESSION_KEY));
      } catch (error) {
        // The session is still stored, so the user stays signed in.
        await openSession();
        throw error;
      }
      if (!refusal) {
        // If this request fails, the tokens stay valid on the server until they expire.
        workspace.api.logOut().catch(() => {});
      }
      // The next launch or sign-in retries this after a failure.
      await clearTokensAndCache().catch(() => {});
      setPhase({name: 'signedOut', reason});
    });

  async function openSession(): Promise<void> {
    try {
      const session = await storedSession.read();
      if (!session) {
        // On iOS the keychain outlives a reinstall.
        await clearTokensAndCache().catch(() => {});
        return setPhase({name: 'signedOut'});
      }
      // If `endSession` fails, the next 401 response calls it again.
      const onSignInEnded = (refusal: Refusal) => endSession(workspace, refusal).catch(() => {});
      const workspace: Workspace = await openWorkspace({device, session, now, onSignInEnded});
      setPhase({name: 'signedIn', workspace});
    } catch {
      setPhase({name: 'unreadable'});
    }
  }

  return {
    getPhase: () => phase,

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Reads what is stored. Call it again to retry from `unreadable`. */
    start: () => runExclusive(async () => (phase.name === 'signedIn' ? undefined : openSession())),

    /** Ends background work, as when the app's root is unmounted. What is stored stays. */
    stop: () =>
      runExclusive(async () => {
        if (phase.name === 'signedIn') {
          await phase.workspace.suspend();
        }
        setPhase({name: 'loading'});
      }),

    /** Rejects with a `Refusal`, `Unreachable` or a `StorageFailure`. */
    signIn: (credentials: Credentials) =>
      runExclusive(async () => {
        if (phase.name !== 'signedOut') {
          return;
        }
        const signIn = await requestSignIn(network, '/auth/login', credentials);
        await orStorageFailure(clearTokensAndCache());
        await storeTokens(keychain, signIn, now());
        await storedSession.write(newSession(signIn.user));
        await openSession();
      }),

    /** Unsent work stays on the device for this person's next sign-in. */
    signOut: async () => (phase.name === 'signedIn' ? endSession(phase.workspace) : undefined),
  };
}

export type Launcher = ReturnType<typeof createLauncher>;
