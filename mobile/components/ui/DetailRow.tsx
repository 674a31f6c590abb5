import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme, type Tone } from '@/theme';
import { Text } from './Text';

interface DetailRowProps {
  /** What the value is, on the left. */
  label: string;
  /** On the right. The label wraps first, so that an amount stays whole. */
  value: string;
  /** The colour of the value. */
  tone?: Tone;
  /** For a total: larger, with the label as strong as the value. */
  strong?: boolean;
}

export function DetailRow({ label, value, tone, strong }: DetailRowProps) {
  const styles = useStyles(createStyles);
  const variant = strong ? 'headline' : 'subhead';
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} tone={strong ? 'text' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} weight="semibold" tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    label: { flex: 1 },
    value: { maxWidth: '65%' },
  });
