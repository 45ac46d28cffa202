import {createContext} from 'react';

/** Parts that never scroll away limit their text size, to leave room for the screen's body. */
export const MaxFontScale = {header: 1.3, footer: 1.5};

/** The `maxFontSizeMultiplier` of each `Text` and inline `Icon` below. Undefined sets no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
