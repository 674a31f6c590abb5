import { orderName, type Order } from '@zagaye/contract';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Card, Icon, Pill, Row, Spinner, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useGetOrderQuery } from '@/store/orders/api';
import { useStyles, useTheme, type Theme } from '@/theme';
import { errorText } from '@/utils/errors';
import { NextActionButton } from './detail/NextActionButton';
import { OrderLines } from './detail/OrderLines';
import { OrderSteps } from './detail/OrderSteps';
import { OrderSums } from './detail/OrderSums';
import { getOrderRemark } from './remark';
import { useOrderControls } from './useOrderControls';
import { getOrderStatus } from './wording';

const LINES_SHOWN = 3;
const COMPACT_BELOW_WIDTH = 360;

/** An order in its chat. It draws the server's record, never the message's text. */
export function OrderCard({ orderId }: { orderId: string }) {
  const styles = useStyles(createStyles);
  const { currentData: order, error, isFetching, refetch } = useGetOrderQuery({ id: orderId });
  // Keyed, so that a recycled row never carries an open sheet over to another order.
  if (order) return <LiveCard key={order.id} order={order} />;

  return (
    <Card outlined style={styles.waiting}>
      {error && !isFetching ? (
        <>
          <Text variant="subhead" tone="secondary" align="center">
            This order did not load. {errorText(error)}
          </Text>
          <Button small variant="tinted" label="Try again" onPress={refetch} />
        </>
      ) : (
        <Spinner label="Loading the order" />
      )}
    </Card>
  );
}

function LiveCard({ order }: { order: Order }) {
  const { status } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const controls = useOrderControls(order);
  const compact = useWindowDimensions().width < COMPACT_BELOW_WIDTH;
  const remark = getOrderRemark(order, controls.party);

  return (
    <>
      <Card outlined label={orderName(order)} style={styles.card}>
        <Touchable
          accessibilityHint="Opens the order"
          style={styles.summary}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
        >
          <Row justify="space-between" style={styles.heading} aria-live="polite">
            <Row gap="xxs">
              <Text variant="headline">{orderName(order)}</Text>
              <Icon name="chevron-forward" size="xs" tone="secondary" />
            </Row>
            <Pill {...getOrderStatus(order, { compact })} />
          </Row>
          <OrderLines lines={order.lines} limit={LINES_SHOWN} />
          <OrderSums order={order} party={controls.party} />
        </Touchable>
        <OrderSteps state={order.state} />
        {remark && (
          <Text variant="footnote" tone={status[remark.tone].tone}>
            {remark.message}
          </Text>
        )}
        <NextActionButton small order={order} controls={controls} />
      </Card>
      {controls.sheet}
    </>
  );
}

const createStyles = ({ spacing, sizes }: Theme) =>
  StyleSheet.create({
    // About as tall as a card with one line, so that the thread hardly moves when it loads.
    waiting: { minHeight: sizes.row * 3, justifyContent: 'center' },
    card: { gap: spacing.md },
    summary: { gap: spacing.sm },
    heading: { flexWrap: 'wrap' },
  });
