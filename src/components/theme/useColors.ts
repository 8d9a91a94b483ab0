import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return use(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
