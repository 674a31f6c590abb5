export type { StatusTone, Tone } from './colors';
export { useAppFonts, type FontWeight, type TextVariant } from './fonts';
export { avatarColors } from './palette';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Theme } from './themes';
export { useStyles } from './useStyles';
