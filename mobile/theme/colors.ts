import { palette } from './palette';

const { white, slate, indigo, green, amber, red, shade } = palette;

const light = {
  page: slate[25],
  card: white,
  field: slate[100],
  line: slate[200],
  /** The chosen segment, which must stand out from a field in both schemes. */
  raised: white,
  /** What a wide window shows on either side of the app. */
  surround: slate[200],
  scrim: shade[55],
  shadow: shade[20],
  text: slate[850],
  secondary: slate[600],
  /** Text and icons on `accentFill`, `dangerFill`, `toast` and avatars. */
  onFill: white,
  toast: slate[850],
  accent: indigo[600],
  accentFill: indigo[600],
  accentTint: indigo[50],
  paid: green[700],
  paidTint: green[50],
  due: amber[700],
  dueTint: amber[50],
  late: red[700],
  lateTint: red[50],
  dangerFill: red[700],
};

export type Colors = Record<keyof typeof light, string>;

const dark: Colors = {
  page: slate[900],
  card: slate[800],
  field: slate[750],
  line: slate[700],
  raised: slate[600],
  surround: slate[950],
  scrim: shade[70],
  shadow: shade[70],
  text: slate[50],
  secondary: slate[400],
  onFill: white,
  toast: slate[700],
  accent: indigo[300],
  accentFill: indigo[500],
  accentTint: indigo[900],
  paid: green[300],
  paidTint: green[900],
  due: amber[300],
  dueTint: amber[900],
  late: red[300],
  lateTint: red[900],
  dangerFill: red[700],
};

export const colorsByScheme: Record<'light' | 'dark', Colors> = { light, dark };

/** The colours that text and icons may take. */
export type Tone = 'text' | 'secondary' | 'accent' | 'paid' | 'due' | 'late' | 'onFill';

/** What a pill, banner or tinted disc says about its subject. */
export type StatusTone = 'paid' | 'due' | 'late' | 'accent' | 'neutral';

export function statusColors(colors: Colors): Record<StatusTone, { tone: Tone; tint: string }> {
  return {
    paid: { tone: 'paid', tint: colors.paidTint },
    due: { tone: 'due', tint: colors.dueTint },
    late: { tone: 'late', tint: colors.lateTint },
    accent: { tone: 'accent', tint: colors.accentTint },
    neutral: { tone: 'secondary', tint: colors.field },
  };
}
