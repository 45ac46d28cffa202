import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';

/** The same list can be a tab or be pushed from Home. */
export const useIsTab = () => useContext(BottomTabBarHeightContext) !== undefined;
