import { CommonActions, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { ConfirmWithPin } from '@/components/payments/ConfirmWithPin';
import { Outcome } from '@/components/payments/Outcome';
import { Receipt } from '@/components/payments/Receipt';
import { Button, Header, Screen, Spinner } from '@/components/ui';
import { usePaying } from '@/hooks/wallet/usePaying';
import type { ScreenProps } from '@/navigation/types';

const PAYMENT_FORMS = ['Send', 'Withdraw'];
const WAYS_BACK: Record<string, string> = {
  Conversation: 'Back to chat',
  CircleDetail: 'Back to circle',
};

export function PaymentConfirmScreen({ route, navigation }: ScreenProps<'PaymentConfirm'>) {
  const { request, note } = route.params;
  const { paying, pay, startOver } = usePaying(request, note);
  const wayBack = useNavigationState(
    ({ routes, index }) => WAYS_BACK[routes[index - 1]?.name ?? ''],
  );

  // Going back must not land on a form still filled in with a payment that has been sent.
  const sent = paying.step === 'answered' || paying.step === 'unanswered';
  useEffect(() => {
    if (!sent) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !PAYMENT_FORMS.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [sent, navigation]);

  if (paying.step === 'answered') {
    return (
      <Receipt
        paymentId={paying.paymentId}
        nextSteps={({ state }) => (
          <>
            {state === 'failed' && <Button label="Try again" onPress={startOver} />}
            <Button
              variant={state === 'failed' ? 'secondary' : 'primary'}
              label={wayBack ?? 'Done'}
              onPress={navigation.goBack}
            />
          </>
        )}
      />
    );
  }

  const header = <Header title="Confirm payment" />;
  if (paying.step === 'unanswered') {
    return (
      <Screen scroll header={header}>
        <Outcome
          state="processing"
          headline="Payment processing"
          amountKobo={paying.amountKobo}
          explanation="Your money is safe. The network dropped, so we are asking again. You can’t be charged twice, and if you leave we will tell you how it ended."
        />
        <Spinner label="Waiting for an answer" />
      </Screen>
    );
  }

  return (
    <ConfirmWithPin
      header={header}
      request={request}
      refusal={paying.step === 'asking' ? paying.refusal : undefined}
      busy={paying.step === 'sending'}
      onPay={pay}
      onReturn={startOver}
    />
  );
}
