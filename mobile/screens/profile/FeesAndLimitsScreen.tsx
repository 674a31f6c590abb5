import {
  formatNaira,
  MAX_FUNDING_FEE_KOBO,
  naira,
  SERVICE_FEE,
  serviceFeeKobo,
} from '@zagaye/contract';
import { TierCard } from '@/components/profile/TierCard';
import {
  Button,
  Card,
  DetailRow,
  Divider,
  Header,
  Screen,
  SectionLabel,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

const EXAMPLE_SALE_KOBO = naira(10_000);
const EXAMPLE_NET_KOBO = EXAMPLE_SALE_KOBO - serviceFeeKobo(EXAMPLE_SALE_KOBO);

export function FeesAndLimitsScreen({ navigation }: ScreenProps<'FeesAndLimits'>) {
  const { tier } = useMe();
  return (
    <Screen scroll header={<Header title="Fees and limits" />}>
      <SectionLabel label="Fees" />
      <Card>
        <DetailRow label="Sending on Zagaye" value="Free" />
        <DetailRow label="Circle payments" value="Free" />
        <DetailRow label="Withdrawing" value="Free" />
        <DetailRow label="Adding money" value={`Up to ${formatNaira(MAX_FUNDING_FEE_KOBO)}`} />
        <Divider />
        <DetailRow label="Sales and room fees" value={`${SERVICE_FEE.basisPoints / 100}%`} />
        <Text variant="footnote" tone="secondary">
          The seller or room owner pays it, on auctions too, and it is never more than{' '}
          {formatNaira(SERVICE_FEE.capKobo)}. Sell for {formatNaira(EXAMPLE_SALE_KOBO)} and you
          receive {formatNaira(EXAMPLE_NET_KOBO)}.
        </Text>
      </Card>

      <SectionLabel label="Limits" />
      <TierCard tier={1} current={tier === 1} />
      <TierCard tier={2} current={tier === 2} />
      <Text variant="footnote" tone="secondary">
        Until you verify, you can chat but not pay. The daily limit starts again at midnight in
        Nigeria. A bank transfer or circle payout that passes your balance limit is held for you
        until you spend or verify more.
      </Text>
      {tier < 2 && (
        <Button
          variant="tinted"
          label={tier === 0 ? 'Verify now' : 'Verify more'}
          onPress={() => navigation.navigate('Verification')}
        />
      )}
    </Screen>
  );
}
