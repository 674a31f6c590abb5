import { formatDueDate } from '@zagaye/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import type { OpenSheet } from '../sheets/subject';
import { MAX_GRID_SCALE } from './metrics';

interface RoundHeaderProps {
  round: number;
  dueDate: string;
  current: boolean;
  /** The bank has refused to pay this round's pot out so far. */
  delayed: boolean;
  width: number;
  onOpen: OpenSheet;
}

export const RoundHeader = memo(function RoundHeader({
  round,
  dueDate,
  current,
  delayed,
  width,
  onOpen,
}: RoundHeaderProps) {
  const styles = useStyles(createStyles);
  const date = formatDueDate(dueDate);
  return (
    <Touchable
      label={`Round ${round}, ${date}${current ? ', current' : ''}${delayed ? ', payout delayed' : ''}`}
      onPress={() => onOpen({ sheet: 'round', round })}
      style={[styles.header, current && styles.current, { left: (round - 1) * width, width }]}
    >
      <Row gap="xxs">
        <Text
          variant="subhead"
          weight="semibold"
          tone={current ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_GRID_SCALE}
        >
          {round}
        </Text>
        {delayed && <Icon name="warning" size="xs" tone="due" />}
      </Row>
      <Text
        variant="micro"
        tone={current ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={MAX_GRID_SCALE}
      >
        {date}
      </Text>
    </Touchable>
  );
});

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      position: 'absolute',
      height: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    current: { backgroundColor: colors.accentTint },
  });
