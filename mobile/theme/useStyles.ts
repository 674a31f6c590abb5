import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

const built = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

function stylesFor<Styles>(theme: Theme, createStyles: (theme: Theme) => Styles): Styles {
  const cache = built[theme.scheme];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles) as Styles;
}

/** Runs a module's `createStyles` once for each theme, however many rows share it. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  return stylesFor(useTheme(), createStyles);
}
