import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type Theme, type Tone } from '@/theme';

const DOT_COUNT = 8;
const RING_RADIUS = 36;

const DOTS = Array.from({ length: DOT_COUNT }, (_, index) => {
  const angle = ((index + 1) / DOT_COUNT) * 2 * Math.PI;
  return { cx: RING_RADIUS * Math.sin(angle), cy: -RING_RADIUS * Math.cos(angle) };
});

interface LogoProps {
  /** As an avatar's: 24 to 96. */
  size?: keyof Theme['sizes']['avatar'];
  /** The colour of the dots. */
  tone?: Tone;
}

/** The mark: a circle's members, with the one whose turn it is filled in. */
export function Logo({ size = 'xl', tone = 'accent' }: LogoProps) {
  const { colors, sizes } = useTheme();
  const side = sizes.avatar[size];
  return (
    <View accessible role="img" aria-label="Zagaye">
      <Svg width={side} height={side} viewBox="-50 -50 100 100">
        {DOTS.map((centre, index) => (
          <Circle
            key={index}
            {...centre}
            r={index === 0 ? 11 : 7.5}
            fill={index === 0 ? colors[tone] : 'none'}
            stroke={colors[tone]}
            strokeWidth={4}
          />
        ))}
      </Svg>
    </View>
  );
}
