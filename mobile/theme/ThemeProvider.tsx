import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Theme } from './themes';

const ThemeContext = createContext(themes.light);

/** Hands down the light or dark theme, whichever the system is in. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
