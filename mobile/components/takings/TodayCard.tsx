import { formatNaira, lagosDay, type SalesFigures } from '@zagaye/contract';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { useAppNavigation, useNow } from '@/hooks';
import { useGetSalesSummaryQuery } from '@/store/orders/api';
import { useStyles, useTheme, type Theme } from '@/theme';
import { counted } from '@/utils/words';
import { BigAmount } from './BigAmount';
import { DayBars } from './DayBars';
import { periodAround } from './periods';

const describeDay = (day: SalesFigures) =>
  [
    day.count > 0
      ? `${counted(day.count, 'sale')} · ${formatNaira(day.feeKobo)} in fees`
      : 'No sales yet',
    ...(day.refundedKobo > 0 ? [`${formatNaira(day.refundedKobo)} refunded`] : []),
  ].join('\n');

/** Today's net beside the week that led to it. It opens Takings. */
export function TodayCard() {
  const { sizes } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { from, to } = periodAround('week', lagosDay(useNow()));
  const { currentData: week, isError } = useGetSalesSummaryQuery({ from, to });
  const today = week?.days.at(-1);

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Takings')}>
      <Stack fill>
        <Row gap="xxs">
          <Text variant="overline" tone="secondary">
            Received today
          </Text>
          <Icon name="chevron-forward" size="xs" tone="secondary" />
        </Row>
        {(today || !isError) && <BigAmount size="largeTitle" kobo={today?.netKobo} />}
        <Text variant="footnote" tone="secondary">
          {today
            ? describeDay(today)
            : isError
              ? 'Could not load. Tap to try again.'
              : 'Adding up…'}
        </Text>
      </Stack>
      {week && (
        <View style={styles.chart}>
          <DayBars compact days={week.days} height={sizes.control} />
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginVertical: spacing.xs,
    },
    chart: { width: '34%' },
  });
