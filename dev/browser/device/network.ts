import type {Network} from '../../../src/services/device';
import {isSwitchedOn, watchSwitches} from '../switches';

/** The phone's connection: down when the browser is offline or the phone's switch says so. */
export interface Link {
  watch: Network['watch'];
  /** The caller's signal, also aborted as a network error once the link is down. */
  guard(signal?: AbortSignal | null): AbortSignal;
}

export function createLink(phone: string): Link {
  const listeners = new Set<(isConnected: boolean) => void>();
  let connection = new AbortController();
  const isConnected = () => !connection.signal.aborted;

  function update() {
    const isUp = navigator.onLine && !isSwitchedOn(phone, 'offline');
    if (isUp === isConnected()) {
      return;
    }
    if (isUp) {
      connection = new AbortController();
    } else {
      connection.abort(new TypeError('Network request failed'));
    }
    listeners.forEach(listener => listener(isUp));
  }

  update();
  watchSwitches(update);
  window.addEventListener('online', update);
  window.addEventListener('offline', update);

  return {
    watch(listener) {
      listeners.add(listener);
      queueMicrotask(() => listeners.has(listener) && listener(isConnected()));
      return () => listeners.delete(listener);
    },
    guard: signal => AbortSignal.any([connection.signal, ...(signal ? [signal] : [])]),
  };
}

export function createNetwork(link: Link): Network {
  return {
    serverUrl: window.location.origin,
    fetch: (url, init) => fetch(url, {...init, signal: link.guard(init.signal)}),
    watch: link.watch,
  };
}
