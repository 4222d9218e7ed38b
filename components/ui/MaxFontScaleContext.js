import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../../lib/design/metrics.js';

/** The default `maxFontSizeMultiplier` of `Text` and `TextInput`. Fixed regions lower it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
