import type { Auction } from '@zagaye/contract';
import { Photo } from '@/components/media';
import { Button, Card, DetailRow, Row, Spinner, Stack, Text, TextLink } from '@/components/ui';
import { useAppNavigation, useMe, useOnline } from '@/hooks';
import { useAuctionPayment } from '@/hooks/auctions';
import { useGetAuctionQuery } from '@/store/auctions';
import { newsOf, priceOf } from '@/utils/auctions';
import { errorText } from '@/utils/errors';
import { AuctionStatus } from './AuctionStatus';

interface AuctionCardProps {
  /** The card draws the live record, never what a message says of it. */
  auctionId: string;
}

export function AuctionCard({ auctionId }: AuctionCardProps) {
  const {
    currentData: auction,
    error,
    isFetching,
    refetch,
  } = useGetAuctionQuery({ id: auctionId });
  return (
    <Card outlined label="Auction">
      <Row justify="space-between">
        <Text variant="headline">Auction</Text>
        {auction ? <AuctionStatus auction={auction} /> : isFetching && <Spinner label="Loading" />}
      </Row>
      {auction && <Lot auction={auction} />}
      {!auction && error && !isFetching && (
        <Stack>
          <Text variant="footnote" tone="secondary">
            {errorText(error)}
          </Text>
          <TextLink label="Try again" onPress={refetch} />
        </Stack>
      )}
    </Card>
  );
}

function Lot({ auction }: { auction: Auction }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const online = useOnline();
  const pay = useAuctionPayment(auction);
  const invitesBid =
    auction.state === 'live' && ![auction.sellerId, auction.highestBidderId].includes(me.id);
  return (
    <>
      <Row gap="md">
        <Photo url={auction.photos[0]} size="md" icon="hammer-outline" />
        <Stack fill>
          <Text numberOfLines={2}>{auction.title}</Text>
          <Text variant="footnote" tone="secondary">
            {newsOf(auction, me.id)}
          </Text>
        </Stack>
      </Row>
      <DetailRow {...priceOf(auction)} />
      {pay && <Button small label="Pay now" disabled={!online} onPress={pay} />}
      <Button
        small
        variant={invitesBid ? 'primary' : 'secondary'}
        label={invitesBid ? 'View and bid' : 'View auction'}
        onPress={() => navigation.navigate('Auction', { auctionId: auction.id })}
      />
    </>
  );
}
