import { formatNaira, type PaymentPurpose, type Quote } from '@zagaye/contract';
import { Card, DetailRow, Divider, Icon, Stack, Text } from '@/components/ui';
import { FEE_BEARERS, feeLabel } from '@/utils/payments';

interface QuoteSummaryProps {
  /** The server's price. */
  quote: Quote;
  /** Decides whose fee it is said to be. */
  purpose: PaymentPurpose;
}

export function QuoteSummary({ quote, purpose }: QuoteSummaryProps) {
  const bearer = FEE_BEARERS[purpose];
  const total = formatNaira(quote.totalKobo);
  return (
    <>
      <Stack gap="xxs">
        <Text variant="display" align="center">
          {total}
        </Text>
        <Text variant="subhead" align="center">
          to <Text weight="semibold">{quote.toLabel}</Text> · {quote.description}
        </Text>
        <Text variant="footnote" tone="secondary" align="center">
          <Icon name="shield-checkmark" size="xs" tone="paid" />{' '}
          {[quote.recipientName, quote.detail].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Card>
        <DetailRow label="Amount" value={formatNaira(quote.amountKobo)} />
        <DetailRow label={feeLabel(purpose)} value={formatNaira(quote.feeKobo)} />
        {bearer ? (
          <DetailRow label={`${bearer} receives`} value={formatNaira(quote.netKobo)} />
        ) : null}
        <Divider />
        <DetailRow strong label="Total you pay" value={total} />
      </Card>
      {quote.obstacle ? null : (
        <Text variant="footnote" tone="secondary" align="center">
          Balance after: {formatNaira(quote.balanceAfterKobo)}
        </Text>
      )}
    </>
  );
}
