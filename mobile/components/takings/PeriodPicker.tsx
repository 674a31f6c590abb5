import { lagosDay } from '@zagaye/contract';
import { StyleSheet } from 'react-native';
import { DateField, IconButton, Row, SegmentedControl, Stack, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { describePeriod, periodAfter, periodAround, periodBefore, type Period } from './periods';

const SPANS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'dates', label: 'Dates' },
] as const;

interface PeriodPickerProps {
  period: Period;
  now: Date;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, now, onChange }: PeriodPickerProps) {
  const styles = useStyles(createStyles);
  const today = lagosDay(now);
  return (
    <Stack gap="xs">
      <SegmentedControl
        label="Period"
        options={SPANS}
        value={period.span}
        onChange={(span) => onChange(periodAround(span, today))}
      />
      {period.span === 'dates' ? (
        <Row style={styles.dates}>
          <Stack style={styles.date}>
            <DateField
              label="From"
              value={period.from}
              max={period.to}
              onChange={(from) => onChange({ ...period, from })}
            />
          </Stack>
          <Stack style={styles.date}>
            <DateField
              label="To"
              value={period.to}
              min={period.from}
              max={today}
              onChange={(to) => onChange({ ...period, to })}
            />
          </Stack>
        </Row>
      ) : (
        <Row>
          <IconButton
            icon="chevron-back"
            label={`Previous ${period.span}`}
            onPress={() => onChange(periodBefore(period))}
          />
          <Stack fill>
            <Text variant="headline" align="center" aria-live="polite">
              {describePeriod(period, now)}
            </Text>
          </Stack>
          <IconButton
            icon="chevron-forward"
            label={`Next ${period.span}`}
            disabled={period.to >= today}
            onPress={() => onChange(periodAfter(period))}
          />
        </Row>
      )}
    </Stack>
  );
}

const createStyles = ({ spacing, sizes }: Theme) =>
  StyleSheet.create({
    dates: { flexWrap: 'wrap', paddingTop: spacing.sm },
    date: { flexGrow: 1, flexBasis: sizes.control * 3 },
  });
