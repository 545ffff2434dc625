import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'twrnc';

import { PALETTES } from '../constants/colors.js';
import { useAppStore } from '../hooks/useAppStore.js';

import { useServices } from './AppContext.js';

// One twrnc instance for each scheme, because the React Compiler memoizes styles by instance.
function createTheme(scheme) {
  const colors = PALETTES[scheme];
  return { scheme, colors, tw: create({ theme: { colors } }) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const services = useServices();
  const appearance = useAppStore((state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    services.appearance.apply({ appearance, backgroundColor: theme.colors.background });
  }, [services, appearance, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ scheme, colors, tw }`. Every color token is a twrnc color, as in `bg-surface`. */
export function useTheme() {
  return use(ThemeContext);
}
