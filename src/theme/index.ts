export type {TextTone, Tone} from './colors';
export {SchemeProvider} from './SchemeProvider';
export {Shadows} from './shadows';
export {Radius, Size, Spacing} from './spacing';
export {Fonts, Typography} from './typography';
export {themedStyles, useColors, useScheme, useTint} from './useColors';
