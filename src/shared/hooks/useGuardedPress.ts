import {useRef, useState} from 'react';

export const DOUBLE_TAP_MS = 350;

/** A local save ends sooner, so it never mounts a spinner. */
const BUSY_DELAY_MS = 200;

/**
 * Runs an async handler once at a time. A local save can end between the two halves of a double
 * tap, so the lock lasts at least as long as one.
 */
export function useGuardedPress(onPress: () => unknown) {
  const [phase, setPhase] = useState<'ready' | 'locked' | 'busy'>('ready');
  // State alone would let through a second tap that lands before the next render.
  const lock = useRef(false);

  async function lockDuring(task: Promise<unknown>) {
    const doubleTapTimeout = new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
    lock.current = true;
    setPhase('locked');
    const busyTimer = setTimeout(() => setPhase('busy'), BUSY_DELAY_MS);
    try {
      await task;
    } finally {
      clearTimeout(busyTimer);
      setPhase('locked');
      await doubleTapTimeout;
      lock.current = false;
      setPhase('ready');
    }
  }

  function press() {
    const result = lock.current ? undefined : onPress();
    if (result instanceof Promise) {
      void lockDuring(result);
    }
  }

  return {press, isBusy: phase === 'busy', isLocked: phase !== 'ready'};
}
