import { formatNaira, type SalesSummary } from '@zagaye/contract';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { formatDay } from '@/utils/dates';

const WEEK = 7;
const GAPS_UP_TO = 62;

interface DayBarsProps {
  days: SalesSummary['days'];
  height: number;
  /** Small enough to sit beside a figure: letters for days, and only the last in colour. */
  compact?: boolean;
}

/** Net takings, a bar a day. A day of more refunds than sales hangs below the line. */
export function DayBars({ days, height, compact }: DayBarsProps) {
  const styles = useStyles(createStyles);
  const best = days.reduce((top, day) => (day.netKobo > top.netKobo ? day : top));
  const floorKobo = Math.min(0, ...days.map((day) => day.netKobo));
  const scale = height / (Math.max(0, best.netKobo) - floorKobo || 1);
  const isWeek = days.length <= WEEK;
  const gap = isWeek ? (compact ? 'xs' : 'sm') : 'xxs';
  const bestDay = `Best day: ${formatDay(best.day, 'EEE d MMM')}, ${formatNaira(best.netKobo)}`;

  return (
    <Stack gap="xs" accessible role="img" aria-label={`Takings by day. ${bestDay}`}>
      {!compact && best.netKobo > 0 && (
        <Text variant="caption" tone="secondary" align="right">
          {bestDay}
        </Text>
      )}
      <Row
        gap={gap}
        align="flex-end"
        style={[{ height }, days.length > GAPS_UP_TO && styles.packed]}
      >
        {days.map(({ day, netKobo }, index) => (
          <View
            key={day}
            style={[
              styles.bar,
              (compact ? index === days.length - 1 : netKobo > 0) && styles.gain,
              netKobo < 0 && styles.loss,
              {
                height: Math.abs(netKobo) * scale,
                marginBottom: (Math.min(0, netKobo) - floorKobo) * scale,
              },
            ]}
          />
        ))}
      </Row>
      <Row gap={gap} justify="space-between">
        {(isWeek ? days : [days[0]!, days.at(-1)!]).map(({ day }) => (
          <Stack key={day} fill={isWeek} align="center">
            <Text variant="micro" tone="secondary" maxFontSizeMultiplier={1.2}>
              {formatDay(day, isWeek ? (compact ? 'EEEEE' : 'EEE') : 'd MMM')}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    packed: { gap: 0 },
    bar: {
      flex: 1,
      minHeight: spacing.xxs,
      borderRadius: spacing.xs,
      backgroundColor: colors.line,
    },
    gain: { backgroundColor: colors.accent },
    loss: { backgroundColor: colors.late },
  });
