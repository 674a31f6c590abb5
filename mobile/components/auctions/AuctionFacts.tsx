import { formatNaira, type Auction } from '@zagaye/contract';
import { Card, DetailRow, Divider, Row, Stack, Text, TextLink } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { newsOf, priceOf } from '@/utils/auctions';
import { formatDateTime } from '@/utils/dates';
import { AuctionStatus } from './AuctionStatus';

export function AuctionFacts({ auction }: { auction: Auction }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const price = priceOf(auction);
  const isLive = auction.state === 'live';
  const isAhead = auction.highestBidderId === me.id && auction.state !== 'unsold';
  return (
    <>
      <Text variant="title">{auction.title}</Text>
      <Card label="Bidding">
        <Row justify="space-between">
          <Text variant="overline" tone="secondary">
            {price.label}
          </Text>
          <AuctionStatus auction={auction} />
        </Row>
        <Stack aria-live="polite">
          <Text variant="display">{price.value}</Text>
          <Text variant="subhead" tone={isAhead ? 'paid' : 'secondary'}>
            {newsOf(auction, me.id)}
          </Text>
        </Stack>
        <Divider />
        {isLive && (
          <DetailRow label="Minimum increment" value={formatNaira(auction.incrementKobo)} />
        )}
        <DetailRow label={isLive ? 'Ends' : 'Ended'} value={formatDateTime(auction.endsAt)} />
        {auction.state === 'ended' && auction.payBy ? (
          <DetailRow label="Pay by" value={formatDateTime(auction.payBy)} />
        ) : null}
        {isLive && (
          <Text variant="footnote" tone="secondary">
            A bid in the last 2 minutes adds 2 minutes.
          </Text>
        )}
      </Card>
      <Stack>
        {auction.description ? (
          <Text variant="subhead" tone="secondary">
            {auction.description}
          </Text>
        ) : null}
        <TextLink
          label={`From ${auction.shopName}`}
          onPress={() => navigation.navigate('Shop', { shopId: auction.shopId })}
        />
      </Stack>
    </>
  );
}
