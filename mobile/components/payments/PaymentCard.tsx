import { formatNaira } from '@zagaye/contract';
import { Button, Card, Pill, Row, Spinner, Stack, Text, Touchable } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { usePayment } from '@/hooks/wallet/usePayment';
import { PAYMENT_STATES, whereTheMoneyIs } from '@/utils/payments';
import { RetryTransfer } from './RetryTransfer';

interface PaymentCardProps {
  /** The card draws the server's own record of it, never a message's words. */
  paymentId: string;
}

export function PaymentCard({ paymentId }: PaymentCardProps) {
  const navigation = useAppNavigation();
  const me = useMe();
  const { currentData: payment, isFetching, refetch } = usePayment(paymentId);
  if (!payment) {
    return (
      <Card outlined>
        {isFetching ? (
          <Spinner label="Loading the payment" />
        ) : (
          <Button small variant="ghost" label="Show payment" onPress={refetch} />
        )}
      </Card>
    );
  }

  const { amountKobo, note, state } = payment;
  const sent = payment.fromUserId === me.id;
  const { label, tone } = PAYMENT_STATES[state];
  const party = sent ? `To ${payment.toLabel}` : `From ${payment.fromLabel}`;
  const explanation = whereTheMoneyIs(payment, sent);

  return (
    <Card outlined>
      <Touchable
        label={`Payment of ${formatNaira(amountKobo)}. ${party}. ${label}`}
        onPress={() => navigation.navigate('Receipt', { paymentId })}
      >
        <Stack gap="xs">
          <Row gap="sm">
            <Stack fill>
              <Text variant="footnote" tone="secondary" numberOfLines={1}>
                {party}
              </Text>
            </Stack>
            <Pill label={label} tone={tone} />
          </Row>
          <Text variant="title">{formatNaira(amountKobo)}</Text>
          {note ? <Text variant="subhead">{note}</Text> : null}
          {explanation ? (
            <Text variant="footnote" tone="secondary">
              {explanation}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      {sent && state === 'failed' && <RetryTransfer failedTransfer={payment} />}
    </Card>
  );
}
