import { formatNaira, type Payment } from '@zagaye/contract';
import { Button, TextLink } from '@/components/ui';
import { useAppNavigation, useOnline } from '@/hooks';
import { itemsOf } from '@/store/pages';
import { useListPaymentsInfiniteQuery } from '@/store/wallet';

interface RetryTransferProps {
  /** A transfer sent by the signed-in user, in state `failed`. */
  failedTransfer: Payment;
}

const isRetryOf = (failedTransfer: Payment, transfer: Payment) =>
  transfer.createdAt > failedTransfer.createdAt &&
  transfer.toUserId === failedTransfer.toUserId &&
  transfer.amountKobo === failedTransfer.amountKobo &&
  (transfer.state === 'succeeded' || transfer.state === 'processing');

/** The Pay button, replaced by a link once a retry exists, to prevent a duplicate payment. */
export function RetryTransfer({ failedTransfer }: RetryTransferProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const transfers = useListPaymentsInfiniteQuery({ purpose: 'transfer' });
  const retry = itemsOf(transfers.data).find((transfer) => isRetryOf(failedTransfer, transfer));
  const { amountKobo, note, recipient } = failedTransfer;

  if (retry) {
    return (
      <TextLink
        label="You sent it again. See receipt"
        onPress={() => navigation.navigate('Receipt', { paymentId: retry.id })}
      />
    );
  }
  return (
    <Button
      small
      label={`Pay ${formatNaira(amountKobo)}`}
      disabled={!online || transfers.isFetching}
      onPress={() =>
        navigation.navigate('PaymentConfirm', {
          request: { purpose: 'transfer', recipient, amountKobo },
          note: note ?? undefined,
        })
      }
    />
  );
}
