import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles, type Theme, type Tone } from '@/theme';
import { Text } from './Text';

/** Fits a one-word label such as "Reference" at a font scale of 1. */
const MIN_LABEL_WIDTH = 80;

interface DetailRowProps {
  /** What the value is, on the left. */
  label: string;
  /** On the right. The label wraps first; a value that still does not fit moves to its own line. */
  value: string;
  /** The colour of the value. */
  tone?: Tone;
  /** For a total: larger, with the label as strong as the value. */
  strong?: boolean;
}

export function DetailRow({ label, value, tone, strong }: DetailRowProps) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const variant = strong ? 'headline' : 'subhead';
  return (
    <View accessible style={styles.row}>
      <Text
        variant={variant}
        tone={strong ? 'text' : 'secondary'}
        style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
      >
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
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: spacing.md,
    },
    label: { flexGrow: 1, flexShrink: 1 },
    value: { flexShrink: 1 },
  });
