import {useDeferredValue, type PropsWithChildren} from 'react';

/** Mounts `children` after the first paint. Use it only for the end of a scrolling screen. */
export function BelowTheFold({children}: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
