import {Refusal} from '@leadline/domain';
import {Unreachable} from '../../services/api';
import {StorageFailure} from '../../services/storage';
import type {Context} from '../context';
import {linkChanged, type Link} from '../slices/link';

const RETRY_DELAYS_MS = [1000, 5000, 30_000];

// A ship's Wi-Fi stays up when its satellite link drops, so no event says that the link is back.
const HEARTBEAT_MS = 60_000;

function linkAfter(error: unknown): Partial<Link> {
  if (error instanceof Unreachable || (error instanceof Refusal && error.status === 429)) {
    return {isOnline: false, fault: null};
  }
  return {fault: error instanceof StorageFailure ? 'storage' : 'server'};
}

/** Decides when `sync` runs: on request, on reconnecting, after a failure and once a minute. */
export function startScheduler({device, ledger}: Context, sync: () => Promise<void>) {
  const {dispatch} = ledger.store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = 0;
  let hasFailed = false;
  let failuresInARow = 0;
  let isStopped = false;

  function wakeIn(ms: number) {
    clearTimeout(timer);
    timer = isStopped ? undefined : setTimeout(syncNow, ms);
  }

  /** Never rejects: how it went is in the store. Runs may overlap, so a save overtakes photos. */
  async function syncNow(): Promise<void> {
    if (isStopped) {
      return;
    }
    running++;
    wakeIn(HEARTBEAT_MS);
    dispatch(linkChanged({isSyncing: true}));
    try {
      await sync();
      hasFailed = false;
      dispatch(linkChanged({fault: null}));
    } catch (error) {
      hasFailed = true;
      dispatch(linkChanged(linkAfter(error)));
    }
    if (--running === 0) {
      failuresInARow = hasFailed ? failuresInARow + 1 : 0;
      wakeIn(RETRY_DELAYS_MS[failuresInARow - 1] ?? HEARTBEAT_MS);
      dispatch(linkChanged({isSyncing: false}));
    }
  }

  let wasConnected: boolean | undefined;
  const stopWatching = device.network.watch(isConnected => {
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      failuresInARow = 0;
      dispatch(linkChanged({isOnline: isConnected}));
      if (isConnected) {
        void syncNow();
      }
    }
  });

  return {
    syncNow,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      stopWatching();
    },
  };
}
