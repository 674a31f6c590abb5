import { formatNaira } from '@zagaye/contract';
import { Sheet } from '@/components/shared';
import { Button, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { attemptClosed, attemptSaved, selectAttempts } from '@/store/wallet';

/** Tells a payer who left before the answer came what became of her payment. */
export function UnfinishedPayment() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAppSelector(selectAttempts).find(({ paymentId }) => paymentId !== undefined);
  if (!attempt) return null;

  const { paymentId, ...unanswered } = attempt;
  const { request, note, toLabel } = attempt;
  const payment = `Your payment of ${formatNaira(request.amountKobo)} to ${toLabel}`;
  const close = () => dispatch(attemptClosed(attempt.idempotencyKey));

  if (paymentId) {
    const showReceipt = () => {
      close();
      navigation.navigate('Receipt', { paymentId });
    };
    return (
      <Sheet
        visible
        title="Your payment reached us"
        onClose={close}
        footer={<Button label="See receipt" onPress={showReceipt} />}
      >
        <Text>{payment} was sent before you left. Check its receipt before you pay again.</Text>
      </Sheet>
    );
  }

  const finish = () => {
    // It stays saved, so that the PIN sends it under the same key.
    dispatch(attemptSaved(unanswered));
    navigation.navigate('PaymentConfirm', { request, note });
  };
  return (
    <Sheet
      visible
      title="Finish your payment?"
      onClose={close}
      footer={
        <>
          <Button label="Finish paying" onPress={finish} />
          <Button variant="secondary" label="Don’t pay" onPress={close} />
        </>
      }
    >
      <Text>{payment} was not made, so nothing was taken.</Text>
    </Sheet>
  );
}
