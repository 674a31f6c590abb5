import type { Order, OrderEvent, OrderState } from '@zagaye/contract';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text } from '@/components/ui';
import { useNow } from '@/hooks';
import { useStyles, type Theme } from '@/theme';
import { formatRelativeDay, formatTime } from '@/utils/dates';
import { EVENT_LABELS } from '../wording';

const TO_COME: Partial<Record<OrderState, string>> = {
  pending: 'Cancelled if still unpaid',
  shipped: 'Completes by itself',
};

function entriesOf({ timeline, state, dueAt, processing, shippingNote, refundRequest }: Order) {
  const quotes: Partial<Record<OrderEvent, string | null>> = {
    shipped: shippingNote,
    refund_asked: refundRequest?.reason,
  };
  const past = timeline.map(({ event, at }) => ({
    label: EVENT_LABELS[event],
    at,
    quote: quotes[event],
    done: true,
  }));
  const label = TO_COME[state];
  return label && dueAt && !processing
    ? [...past, { label, at: dueAt, quote: null, done: false }]
    : past;
}

export function OrderTimeline({ order }: { order: Order }) {
  const styles = useStyles(createStyles);
  const now = useNow();
  const entries = entriesOf(order);
  return (
    <Card label="Timeline">
      <Text variant="overline" tone="secondary">
        Timeline
      </Text>
      <Stack>
        {entries.map(({ label, at, quote, done }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={label} gap="md" align="stretch" accessible>
              <Stack align="center">
                <View style={[styles.dot, done && styles.done]} />
                {!isLast && <View style={styles.thread} />}
              </Stack>
              <Stack fill style={!isLast && styles.spaced}>
                <Text variant="subhead" weight="medium" tone={done ? 'text' : 'secondary'}>
                  {label}
                </Text>
                {quote ? <Text variant="footnote">“{quote}”</Text> : null}
                <Text variant="footnote" tone="secondary">
                  {formatRelativeDay(at, now)}, {formatTime(at)}
                </Text>
              </Stack>
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}

const createStyles = ({ colors, spacing, radii }: Theme) =>
  StyleSheet.create({
    dot: {
      width: spacing.md,
      height: spacing.md,
      marginVertical: spacing.xs,
      borderRadius: radii.pill,
      borderWidth: spacing.xxs,
      borderColor: colors.secondary,
    },
    done: { borderColor: colors.accent, backgroundColor: colors.accent },
    thread: { flex: 1, width: spacing.xxs, backgroundColor: colors.line },
    spaced: { paddingBottom: spacing.md },
  });
