import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide} from '../../hooks/useIsWide';
import {useIsTab} from './useIsTab';

/** The room to leave for the home bar, which is none when a tab bar already leaves it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  const isTab = useIsTab();
  const isWide = useIsWide();
  return isTab && !isWide ? 0 : bottom;
}
