import { View } from 'react-native';
import { useTheme, type Theme, type Tone } from '@/theme';

// Lengths are fractions of the logo's side.
const RING_RADIUS = 0.36;
const STROKE_WIDTH = 0.04;
const DOT_RADIUS = 0.095;
const FILLED_DOT_RADIUS = 0.13;
const DOT_COUNT = 8;

const DOTS = Array.from({ length: DOT_COUNT }, (_, index) => {
  const angle = ((index + 1) / DOT_COUNT) * 2 * Math.PI;
  const isFilled = index === 0;
  return {
    x: 0.5 + RING_RADIUS * Math.sin(angle),
    y: 0.5 - RING_RADIUS * Math.cos(angle),
    radius: isFilled ? FILLED_DOT_RADIUS : DOT_RADIUS,
    isFilled,
  };
});

interface LogoProps {
  /** As an avatar's: 24 to 96. */
  size?: keyof Theme['sizes']['avatar'];
  /** The colour of the dots. */
  tone?: Tone;
}

/** The mark: a circle's members, with the one whose turn it is filled in. */
export function Logo({ size = 'xl', tone = 'accent' }: LogoProps) {
  const { colors, radii, sizes } = useTheme();
  const side = sizes.avatar[size];
  return (
    <View accessible role="img" aria-label="Zagaye" style={{ width: side, height: side }}>
      {DOTS.map(({ x, y, radius, isFilled }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: (x - radius) * side,
            top: (y - radius) * side,
            width: 2 * radius * side,
            height: 2 * radius * side,
            borderRadius: radii.pill,
            borderWidth: STROKE_WIDTH * side,
            borderColor: colors[tone],
            backgroundColor: isFilled ? colors[tone] : undefined,
          }}
        />
      ))}
    </View>
  );
}
