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
  let runningCount = 0;
  let retryCount = 0;
  let isRetryScheduled = false;
  let isStopped = false;

  function scheduleSync(delayMs: number) {
    clearTimeout(timer);
    timer = isStopped ? undefined : setTimeout(syncNow, delayMs);
  }

  /** Overlapping runs that fail together count as one failure. */
  function scheduleRetry() {
    if (!isRetryScheduled) {
      isRetryScheduled = true;
      scheduleSync(RETRY_DELAYS_MS[retryCount] ?? HEARTBEAT_MS);
      retryCount++;
    }
  }

  /** Never rejects: the result is in `state.link`. Runs overlap, so uploads delay no save. */
  async function syncNow(): Promise<void> {
    if (isStopped) {
      return;
    }
    runningCount++;
    isRetryScheduled = false;
    scheduleSync(HEARTBEAT_MS);
    dispatch(linkChanged({isSyncing: true}));
    try {
      await sync();
      retryCount = 0;
      dispatch(linkChanged({fault: null}));
    } catch (error) {
      scheduleRetry();
      dispatch(linkChanged(linkAfter(error)));
    }
    runningCount--;
    dispatch(linkChanged({isSyncing: runningCount > 0}));
  }

  let wasConnected: boolean | undefined;
  const stopWatching = device.network.watch(isConnected => {
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      retryCount = 0;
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
