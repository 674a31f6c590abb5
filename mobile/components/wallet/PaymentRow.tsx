import { formatNaira, type Payment, type PaymentPurpose } from '@zagaye/contract';
import { IconDisc, ListRow, Pill, Stack, Text, type IconName } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { formatRecent } from '@/utils/dates';
import { PAYMENT_STATES } from '@/utils/payments';

const ICONS: Partial<Record<PaymentPurpose, IconName>> = {
  order: 'bag-handle-outline',
  room_fee: 'people-outline',
  ajo_contribution: 'sync-outline',
  ajo_payout: 'star-outline',
  withdrawal: 'business-outline',
  refund: 'arrow-undo-outline',
  charge: 'receipt-outline',
};

interface PaymentRowProps {
  payment: Payment;
  /** Decides between "10:05" and "Yesterday". */
  now: Date;
}

/** A line of the history. Its amount is what the wallet gained or lost, so the lines add up. */
export function PaymentRow({ payment, now }: PaymentRowProps) {
  const navigation = useAppNavigation();
  const sent = payment.fromUserId === useMe().id;
  const succeeded = payment.state === 'succeeded';
  const { label: state, tone } = PAYMENT_STATES[payment.state];
  const title = sent ? payment.toLabel : payment.fromLabel;
  const subtitle = `${payment.description} · ${formatRecent(payment.settledAt ?? payment.createdAt, now)}`;
  const amount = sent ? formatNaira(-payment.debitKobo) : `+${formatNaira(payment.netKobo)}`;
  const amountTone = sent ? 'text' : 'paid';

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${amount}, ${state}. ${subtitle}`}
      leading={
        <IconDisc
          tone="neutral"
          icon={ICONS[payment.purpose] ?? (sent ? 'arrow-up' : 'arrow-down')}
        />
      }
      trailing={
        <Stack align="flex-end" gap="xxs">
          <Text variant="headline" tone={succeeded ? amountTone : 'secondary'}>
            {amount}
          </Text>
          {succeeded ? null : <Pill label={state} tone={tone} />}
        </Stack>
      }
      onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
    />
  );
}
