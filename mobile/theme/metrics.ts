export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { xs: 6, sm: 8, md: 12, lg: 14, sheet: 20, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  touch: 44,
  /** Full-size buttons and fields. */
  control: 52,
  chip: 34,
  badge: 20,
  bar: 6,
  border: 1,
  focusRing: 2,
  header: 56,
  tabBar: 58,
  row: 64,
  key: 56,
  dialog: 340,
  /** The widest that the app gets in a browser window. */
  column: 480,
  icon: { xs: 12, sm: 16, md: 20, lg: 24, xl: 36 },
  avatar: { xs: 24, sm: 32, md: 40, lg: 48, xl: 72, xxl: 96 },
  thumbnail: { sm: 44, md: 64, lg: 96 },
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;
