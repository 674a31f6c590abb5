import { formatNaira, TIER_LIMITS } from '@zagaye/contract';
import { RefusalNotice } from '@/components/payments';
import { Button, Row, Stack, Text } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { useLeaveCircle } from '@/hooks/circles';
import { useAcceptCircleMutation } from '@/store/circles';
import type { CircleView } from '@/utils/circles/view';

export function InvitationAnswer({ view: { circle } }: { view: CircleView }) {
  const navigation = useAppNavigation();
  const { tier } = useMe();
  const { perPaymentKobo } = TIER_LIMITS[tier];
  const isWithinLimit = circle.amountKobo <= perPaymentKobo;
  const [accept, { error, isLoading }] = useAcceptCircleMutation();
  const { leave, leaving } = useLeaveCircle(circle, false);
  const decline = () =>
    leave().then((left) => left && navigation.popTo('Tabs', { screen: 'Circles' }));

  return (
    <>
      {error && <RefusalNotice error={error} />}
      <Row align="stretch">
        <Button variant="secondary" label="Decline" busy={leaving} onPress={decline} />
        <Stack fill>
          {isWithinLimit ? (
            <Button
              label="Accept and join"
              busy={isLoading}
              onPress={() => accept({ id: circle.id, termsVersion: circle.termsVersion })}
            />
          ) : (
            <Button label="Verify to join" onPress={() => navigation.navigate('Verification')} />
          )}
        </Stack>
      </Row>
      {tier > 0 && !isWithinLimit && (
        <Text variant="footnote" tone="secondary" align="center">
          {`Your limit is ${formatNaira(perPaymentKobo)} a payment.`}
        </Text>
      )}
    </>
  );
}
