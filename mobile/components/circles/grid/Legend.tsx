import type { CellLook } from '@zagaye/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { useTightFit } from '@/hooks/circles';
import { useStyles, type Theme } from '@/theme';
import { LOOK_WORDS } from '@/utils/circles/words';
import { CellTile, CollectorStar } from './CellTile';

interface LegendProps {
  /** A cancelled circle's grid has other looks to explain. */
  cancelled: boolean;
}

/** Screen readers skip it, since each cell says its own state. */
export const Legend = memo(function Legend({ cancelled }: LegendProps) {
  const styles = useStyles(createStyles);
  const { narrow } = useTightFit();
  const looks: CellLook[] = cancelled ? ['paid', 'refunded'] : ['paid', 'paid_late', 'due', 'late'];
  const entries = [
    ...looks.map((look) => ({ words: LOOK_WORDS[look], symbol: <CellTile small look={look} /> })),
    { words: 'Collects', symbol: <CollectorStar /> },
  ];
  return (
    <View aria-hidden style={[styles.legend, cancelled && styles.last]}>
      {entries.map(({ words, symbol }) => (
        <Row key={words} gap="xs">
          {symbol}
          <Text variant={narrow ? 'micro' : 'caption'} weight="regular" tone="secondary">
            {words}
          </Text>
        </Row>
      ))}
    </View>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    last: { paddingBottom: spacing.md },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-evenly',
      columnGap: spacing.xs,
      paddingTop: spacing.sm,
    },
  });
