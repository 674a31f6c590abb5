import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '@/theme';

const CROWDED_ABOVE = 16;

interface SegmentBarProps {
  /** How many segments are filled. */
  value: number;
  /** How many there are, up to 50. */
  total: number;
  /** What a screen reader says, such as "9 of 12 paid". */
  label: string;
  /** The colour of the filled segments. */
  tone?: 'paid' | 'accent';
}

export function SegmentBar({ value, total, label, tone = 'paid' }: SegmentBarProps) {
  const styles = useStyles(createStyles);
  const filled = { backgroundColor: useTheme().colors[tone] };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.bar, total > CROWDED_ABOVE && styles.crowded]}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < value && filled]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: spacing.xs },
    crowded: { gap: spacing.xxs },
    segment: { flex: 1, height: sizes.bar, borderRadius: radii.pill, backgroundColor: colors.line },
  });
