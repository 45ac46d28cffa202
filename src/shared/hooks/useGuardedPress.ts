import {useRef, useState} from 'react';

export const DOUBLE_TAP_MS = 350;

/**
 * Runs an async handler once at a time. A local save can end between the two halves of a double
 * tap, so the lock lasts at least as long as one.
 */
export function useGuardedPress(onPress: () => unknown) {
  const [phase, setPhase] = useState<'ready' | 'busy' | 'settling'>('ready');
  // State alone would let through a second tap that lands before the next render.
  const lock = useRef(false);

  async function hold(work: Promise<unknown>) {
    const doubleTap = new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
    lock.current = true;
    setPhase('busy');
    try {
      await work;
    } finally {
      setPhase('settling');
      await doubleTap;
      lock.current = false;
      setPhase('ready');
    }
  }

  function press() {
    const result = lock.current ? undefined : onPress();
    if (result instanceof Promise) {
      void hold(result);
    }
  }

  return {press, isBusy: phase === 'busy', isLocked: phase !== 'ready'};
}
