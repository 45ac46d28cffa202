import type {Credentials, Refusal} from '@leadline/domain';
import {requestSignIn, storeTokens} from '../services/api';
import {createQueue, finishAll} from '../services/concurrency';
import type {Device} from '../services/device';
import {orStorageFailure, storedValue} from '../services/storage';
import {CACHE_ROOT, SESSION_KEY} from './persistence/keys';
import {newSession, type Session} from './slices/session';
import {openWorkspace, type Workspace} from './workspace';

/** Why the server ended the sign-in. */
export type SignOutReason = 'deactivated' | 'ended';

export type Phase =
  | {name: 'loading'}
  | {name: 'unreadable'}
  | {name: 'signedOut'; reason?: SignOutReason}
  | {name: 'signedIn'; workspace: Workspace};

/** Takes the app from launch to a workspace, and from one person's sign-in to the next. */
export function createLauncher(device: Device, now: () => number = () => Date.now()) {
  const {storage, keychain, network} = device;
  const storedSession = storedValue<Session>(device, SESSION_KEY);
  const listeners = new Set<() => void>();
  const inTurn = createQueue();
  let phase: Phase = {name: 'loading'};

  function enter(next: Phase) {
    phase = next;
    listeners.forEach(listener => listener());
  }

  async function forgetSignIn(): Promise<void> {
    await keychain.clear();
    const cacheKeys = (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_ROOT));
    await finishAll(cacheKeys.map(key => storage.removeItem(key)));
  }

  const leave = (workspace: Workspace, refusal?: Refusal) =>
    inTurn(async () => {
      if (phase.name !== 'signedIn' || phase.workspace !== workspace) {
        return;
      }
      await workspace.close(refusal?.body.epoch);
      try {
        await orStorageFailure(storage.removeItem(SESSION_KEY));
      } catch (error) {
        // The next launch would find this person still signed in, so do not pretend otherwise.
        await open();
        throw error;
      }
      if (!refusal) {
        // With no signal the tokens are only wiped here, and lapse on the server in time.
        workspace.api.logOut().catch(() => {});
      }
      // The next launch or sign-in finishes what this leaves.
      await forgetSignIn().catch(() => {});
      const isDeactivated = refusal?.body.code === 'deactivated';
      enter({name: 'signedOut', reason: refusal && (isDeactivated ? 'deactivated' : 'ended')});
    });

  async function open(): Promise<void> {
    try {
      const session = await storedSession.read();
      if (!session) {
        // On iOS the keychain outlives a reinstall.
        await forgetSignIn().catch(() => {});
        return enter({name: 'signedOut'});
      }
      // If leaving fails, the next call to the server brings it up again.
      const onSignInEnded = (refusal: Refusal) => leave(workspace, refusal).catch(() => {});
      const workspace: Workspace = await openWorkspace({device, session, now, onSignInEnded});
      enter({name: 'signedIn', workspace});
    } catch {
      enter({name: 'unreadable'});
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
    start: () => inTurn(async () => (phase.name === 'signedIn' ? undefined : open())),

    /** Ends background work, as when the app's root is unmounted. What is stored stays. */
    stop: () =>
      inTurn(async () => {
        if (phase.name === 'signedIn') {
          await phase.workspace.suspend();
        }
        enter({name: 'loading'});
      }),

    /** Rejects with a `Refusal`, `Unreachable` or a `StorageFailure`. */
    signIn: (credentials: Credentials) =>
      inTurn(async () => {
        if (phase.name !== 'signedOut') {
          return;
        }
        const signIn = await requestSignIn(network, '/auth/login', credentials);
        await orStorageFailure(forgetSignIn());
        await storeTokens(keychain, signIn, now());
        await storedSession.write(newSession(signIn.user));
        await open();
      }),

    /** Unsent work stays on the device for this person's next sign-in. */
    signOut: async () => (phase.name === 'signedIn' ? leave(phase.workspace) : undefined),
  };
}

export type Launcher = ReturnType<typeof createLauncher>;
