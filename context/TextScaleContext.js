import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/layout.js';

/** How far text follows the system's text size. A screen that fits its own text provides 1. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The factor by which text is enlarged here, from 1. */
export function useFontScale() {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(1, fontScale), use(MaxFontScaleContext));
}
