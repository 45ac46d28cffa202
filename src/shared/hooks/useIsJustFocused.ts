import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {DOUBLE_TAP_MS} from './useGuardedPress';

/**
 * True for `DOUBLE_TAP_MS` after the component mounts or its screen regains focus. A button that
 * saves, and appears where the user has just tapped, stays disabled for that long.
 */
export function useIsJustFocused(): boolean {
  const [isJustFocused, setIsJustFocused] = useState(true);
  useFocusEffect(
    useCallback(() => {
      setIsJustFocused(true);
      const timer = setTimeout(() => setIsJustFocused(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }, []),
  );
  return isJustFocused;
}
