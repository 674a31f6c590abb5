import { colorsByScheme, statusColors } from './colors';
import { fonts, typeScale } from './fonts';
import { opacity, radii, sizes, spacing } from './metrics';

function buildTheme(scheme: 'light' | 'dark') {
  const colors = colorsByScheme[scheme];
  const status = statusColors(colors);
  return { scheme, colors, status, fonts, type: typeScale, spacing, radii, sizes, opacity };
}

export type Theme = ReturnType<typeof buildTheme>;

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };
