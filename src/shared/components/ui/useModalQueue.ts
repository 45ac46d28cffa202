import {useId, useLayoutEffect, useState, useSyncExternalStore} from 'react';

let queuedIds: readonly string[] = [];
const listeners = new Set<() => void>();

function setQueuedIds(ids: readonly string[]) {
  queuedIds = ids;
  listeners.forEach(listener => listener());
}

function subscribeToQueue(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Delays a modal until every earlier one is dismissed: iOS never shows a modal that is presented
 * while another is on screen. Call `leaveQueue` after the dismissal. Modals must not be nested.
 */
export function useModalQueue(isOpen: boolean) {
  const id = useId();
  const [isQueued, setIsQueued] = useState(false);
  const isFirst = useSyncExternalStore(subscribeToQueue, () => queuedIds[0] === id);

  // The first modal stays queued while it closes.
  const shouldBeQueued = isOpen || (isQueued && isFirst);
  if (isQueued !== shouldBeQueued) {
    setIsQueued(shouldBeQueued);
  }

  useLayoutEffect(() => {
    if (isQueued) {
      setQueuedIds([...queuedIds, id]);
      return () => setQueuedIds(queuedIds.filter(queuedId => queuedId !== id));
    }
  }, [id, isQueued]);

  return {isVisible: isOpen && isFirst, leaveQueue: () => setIsQueued(false)};
}
