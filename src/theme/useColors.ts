import {useContext} from 'react';
import {Palettes, type Colors, type Tone} from './colors';
import {SchemeContext} from './SchemeProvider';

export function useScheme(): keyof typeof Palettes {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return Palettes[useScheme()];
}

/** The ground that a tone's words are laid on, as a style. */
export function useTint(tone: Tone) {
  return {backgroundColor: useColors()[`${tone}Tint`]};
}

/** Builds a style sheet once per palette, and returns a hook that picks the current one. */
export function themedStyles<Sheet>(build: (colors: Colors) => Sheet): () => Sheet {
  const sheets = {light: build(Palettes.light), dark: build(Palettes.dark)};
  return function useStyles() {
    return sheets[useScheme()];
  };
}
