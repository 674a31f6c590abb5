import { formatNaira, TIER_LIMITS } from '@zagaye/contract';
import { Card, DetailRow, Pill, Row, Text } from '@/components/ui';

const NEEDS = { 1: 'With your BVN', 2: 'With BVN and NIN' };

interface TierCardProps {
  tier: 1 | 2;
  /** Marks it as the user's own. */
  current: boolean;
}

export function TierCard({ tier, current }: TierCardProps) {
  const { perPaymentKobo, dailyKobo, balanceCapKobo } = TIER_LIMITS[tier];
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="headline">Tier {tier}</Text>
        {current ? (
          <Pill label="Your tier" tone="paid" icon="checkmark" />
        ) : (
          <Pill label={NEEDS[tier]} tone="neutral" />
        )}
      </Row>
      <DetailRow label="Per payment" value={formatNaira(perPaymentKobo)} />
      <DetailRow label="Per day" value={formatNaira(dailyKobo)} />
      <DetailRow
        label="Balance limit"
        value={balanceCapKobo ? formatNaira(balanceCapKobo) : 'None'}
      />
    </Card>
  );
}
