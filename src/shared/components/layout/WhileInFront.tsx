import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext, type PropsWithChildren} from 'react';

function WhileFocused({children}: PropsWithChildren) {
  return useIsFocused() ? children : null;
}

/** Navigators keep covered screens mounted. A screen outside any navigator is always in front. */
export function WhileInFront({children}: PropsWithChildren) {
  return useContext(NavigationContext) ? <WhileFocused>{children}</WhileFocused> : children;
}
