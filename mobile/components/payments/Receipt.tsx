import type { Payment } from '@zagaye/contract';
import type { ReactNode } from 'react';
import { OfflineNotice } from '@/components/shell';
import { Button, Card, DetailRow, Header, QueryState, Screen, useToast } from '@/components/ui';
import { useMe } from '@/hooks';
import { usePayment } from '@/hooks/wallet/usePayment';
import { shareText } from '@/services/device';
import { receiptHeadline, receiptLines, receiptText, whereTheMoneyIs } from '@/utils/payments';
import { Outcome } from './Outcome';

interface ReceiptProps {
  paymentId: string;
  /** The buttons under "Share receipt". */
  nextSteps: (payment: Payment) => ReactNode;
}

/** A payment's live record, as a whole screen. */
export function Receipt({ paymentId, nextSteps }: ReceiptProps) {
  const me = useMe();
  const toast = useToast();
  const query = usePayment(paymentId);
  const sent = query.data?.fromUserId === me.id;

  const footerFor = (payment: Payment) => (
    <>
      {payment.state === 'succeeded' && (
        <Button
          variant="secondary"
          label="Share receipt"
          onPress={async () => {
            if ((await shareText(receiptText(payment, sent))) === 'copied')
              toast.success('Receipt copied');
          }}
        />
      )}
      {nextSteps(payment)}
    </>
  );

  return (
    <Screen
      scroll
      header={
        <>
          <Header title="Receipt" />
          <OfflineNotice query={query} />
        </>
      }
      footer={query.data && footerFor(query.data)}
    >
      <QueryState query={query}>
        {(payment) => (
          <>
            <Outcome
              state={payment.state}
              headline={receiptHeadline(payment, sent)}
              amountKobo={payment.amountKobo}
              explanation={whereTheMoneyIs(payment, sent)}
            />
            <Card>
              {receiptLines(payment, sent).map((line) => (
                <DetailRow key={line.label} {...line} />
              ))}
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
