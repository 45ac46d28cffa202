import {useEffect, useState} from 'react';
import {DOUBLE_TAP_MS} from './useGuardedPress';

/**
 * True for the duration of a double tap after mounting. An irreversible button that appears where
 * the user has just tapped stays disabled for that long.
 */
export function useIsJustMounted(): boolean {
  const [isJustMounted, setIsJustMounted] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsJustMounted(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isJustMounted;
}
