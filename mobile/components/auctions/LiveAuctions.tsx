import { Photo } from '@/components/media';
import { Button, Card, Icon, Row, SectionLabel, Stack, Text } from '@/components/ui';
import { useAppNavigation, usePagedItems } from '@/hooks';
import { useListAuctionsInfiniteQuery } from '@/store/auctions';
import { priceOf } from '@/utils/auctions';
import { AuctionStatus } from './AuctionStatus';

/** A shop's live auctions under their heading, or nothing if it has none. */
export function LiveAuctions({ shopId }: { shopId: string }) {
  const navigation = useAppNavigation();
  const query = useListAuctionsInfiniteQuery({ shopId });
  const { items: auctions, loadMore } = usePagedItems(query);
  if (auctions.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionLabel label="Live auctions" />
      {auctions.map((auction) => (
        <Card
          key={auction.id}
          outlined
          onPress={() => navigation.navigate('Auction', { auctionId: auction.id })}
        >
          <Row gap="md">
            <Photo url={auction.photos[0]} size="md" icon="hammer-outline" />
            <Stack fill gap="xxs">
              <Text variant="headline" numberOfLines={1}>
                {auction.title}
              </Text>
              <Text variant="footnote" tone="secondary">
                {priceOf(auction).label}{' '}
                <Text weight="semibold" tone="text">
                  {priceOf(auction).value}
                </Text>
              </Text>
              <Row>
                <AuctionStatus auction={auction} />
              </Row>
            </Stack>
            <Icon name="chevron-forward" size="sm" tone="secondary" />
          </Row>
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          small
          variant="ghost"
          label="More auctions"
          busy={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </Stack>
  );
}
