import { useEffect } from 'react';
import { useGetPaymentQuery } from '@/store/wallet';

const ASK_AGAIN_MS = 10_000;

/** A live payment. While it is processing it is also polled, in case its event is missed. */
export function usePayment(id: string) {
  const payment = useGetPaymentQuery({ id });
  const { refetch } = payment;
  const processing = payment.data?.state === 'processing';
  useEffect(() => {
    if (!processing) return;
    const timer = setInterval(refetch, ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [processing, refetch]);
  return payment;
}
