import type { Quote, QuoteRequest } from '@zagaye/contract';
import { useEffect, useRef, useState } from 'react';
import { haptics } from '@/services/device';
import { useAppDispatch } from '@/store/hooks';
import { lookUpAttempts, sendPayment } from '@/store/wallet';
import { toFailure, type Failure } from '@/utils/errors';

export type Paying =
  | { step: 'asking'; refusal?: Failure }
  | { step: 'sending' }
  /** Sent, but no answer has come. It is being sent again under the same key. */
  | { step: 'unanswered'; amountKobo: number }
  | { step: 'answered'; paymentId: string };

/** One screen's way from the PIN to a Payment. */
export function usePaying(request: QuoteRequest, note: string | undefined) {
  const dispatch = useAppDispatch();
  const [paying, setPaying] = useState<Paying>({ step: 'asking' });
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
      void dispatch(lookUpAttempts());
    };
  }, [dispatch]);

  /** Resolves with the refusal, if there is one. */
  async function pay({ amountKobo, toLabel }: Quote, pin: string) {
    setPaying({ step: 'sending' });
    const screen = {
      isOpen: () => open.current,
      onSilence: () => setPaying({ step: 'unanswered', amountKobo }),
    };
    try {
      const payment = await dispatch(
        sendPayment({ request: { ...request, amountKobo }, note, toLabel }, pin, screen),
      );
      if (payment) setPaying({ step: 'answered', paymentId: payment.id });
      if (payment?.state === 'succeeded') haptics.success();
      return undefined;
    } catch (error) {
      const refusal = toFailure(error);
      setPaying({ step: 'asking', refusal });
      haptics.error();
      return refusal;
    }
  }

  return { paying, pay, startOver: () => setPaying({ step: 'asking' }) };
}
