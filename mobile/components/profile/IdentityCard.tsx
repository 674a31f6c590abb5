import type { Verification } from '@zagaye/contract';
import { Card, DetailRow, Pill, Row, Text } from '@/components/ui';

/** What has been verified so far. Nothing is drawn before the BVN is. */
export function IdentityCard({ verification }: { verification: Verification }) {
  const { tier, legalName, bvnLastFour, ninLastFour } = verification;
  if (!legalName) return null;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="overline" tone="secondary">
          Verified as
        </Text>
        <Pill label={`Tier ${tier}`} tone="paid" icon="shield-checkmark" />
      </Row>
      <Text variant="headline">{legalName}</Text>
      <DetailRow label="BVN" value={`Ends in ${bvnLastFour}`} />
      {ninLastFour ? <DetailRow label="NIN" value={`Ends in ${ninLastFour}`} /> : null}
    </Card>
  );
}
