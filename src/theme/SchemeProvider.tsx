import {createContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import type {Palettes} from './colors';

export const SchemeContext = createContext<keyof typeof Palettes>('light');

/** Subscribes to the system's colour scheme once, instead of once for each text and icon. */
export function SchemeProvider({children}: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
