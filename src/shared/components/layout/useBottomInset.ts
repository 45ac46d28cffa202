import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide} from '../../hooks/useIsWide';

/** The room to leave for the home bar, which is none when a tab bar already leaves it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  return isInTabs && !isWide ? 0 : bottom;
}
