/** Every colour the app owns, light to dark. Only the theme and the app config read these. */
export const palette = {
  white: '#FFFFFF',
  slate: {
    25: '#F6F6FA',
    50: '#F3F2F8',
    100: '#E7E7EF',
    200: '#DADAE5',
    400: '#A9A7BC',
    600: '#5F5E72',
    700: '#3B3A4B',
    750: '#2E2D3B',
    800: '#22212C',
    850: '#1D1C29',
    900: '#16151D',
    950: '#0B0A10',
  },
  indigo: { 50: '#E9E8FA', 300: '#ADABFF', 500: '#5B58E0', 600: '#4340C8', 900: '#2C2B52' },
  green: { 50: '#DCF3E4', 300: '#74D99C', 700: '#11693A', 900: '#173626' },
  amber: { 50: '#FCEFCF', 300: '#F2C566', 700: '#7F5200', 900: '#3D3014' },
  red: { 50: '#FCE3E1', 300: '#FF9C94', 700: '#B3261E', 900: '#4A201E' },
  shade: { 20: 'rgba(11, 10, 16, 0.2)', 55: 'rgba(11, 10, 16, 0.55)', 70: 'rgba(0, 0, 0, 0.7)' },
} as const;

/** Grounds for initials. White text holds a contrast of 4.5 on each. */
export const avatarColors = [
  '#B45309',
  '#0F766E',
  '#1E40AF',
  '#7C3AED',
  '#9F1239',
  '#4D7C0F',
  '#A21CAF',
  '#0E7490',
  '#92400E',
  '#BE185D',
  '#047857',
] as const;
