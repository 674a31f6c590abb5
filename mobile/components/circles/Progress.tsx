import { StyleSheet, View } from 'react-native';
import { SegmentBar, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';

interface ProgressProps {
  value: number;
  total: number;
  /** What those counted have done. */
  verb: 'paid' | 'accepted';
  /** Follows the count. */
  detail?: string;
  /** Stands at the far end. */
  aside: string;
}

/** A segment for each member, over "9 of 12 paid". */
export function Progress({ value, total, verb, detail, aside }: ProgressProps) {
  const styles = useStyles(createStyles);
  const count = `${value} of ${total} ${verb}`;
  return (
    <>
      <View aria-hidden style={styles.bar}>
        <SegmentBar
          value={value}
          total={total}
          label={count}
          tone={verb === 'paid' ? 'paid' : 'accent'}
        />
      </View>
      <View style={styles.words}>
        <Text variant="footnote" tone="secondary">
          <Text weight="semibold" tone="text">
            {count}
          </Text>
          {detail ? ` · ${detail}` : null}
        </Text>
        <Text variant="footnote" tone="secondary" style={styles.aside}>
          {aside}
        </Text>
      </View>
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: { marginTop: spacing.xs },
    words: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    aside: { flexShrink: 1 },
  });
