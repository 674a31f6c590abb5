import { AuctionActions, AuctionFacts, BidRow, hasAuctionActions } from '@/components/auctions';
import { PhotoStrip } from '@/components/market';
import { OfflineNotice } from '@/components/shell';
import {
  Button,
  Header,
  IconButton,
  QueryState,
  Screen,
  SectionLabel,
  Stack,
} from '@/components/ui';
import { useMe, usePagedItems, useRefresh } from '@/hooks';
import { useShareLink } from '@/hooks/market';
import type { ScreenProps } from '@/navigation/types';
import { useGetAuctionQuery, useListBidsInfiniteQuery } from '@/store/auctions';
import { counted } from '@/utils/words';

const BIDS_SHOWN = 10;

export function AuctionScreen({ route }: ScreenProps<'Auction'>) {
  const id = route.params.auctionId;
  const query = useGetAuctionQuery({ id });
  const history = useListBidsInfiniteQuery({ id, limit: BIDS_SHOWN });
  const { items: bids, loadMore } = usePagedItems(history);
  const me = useMe();
  const shareLink = useShareLink();
  const known = query.currentData;
  const share = known && (
    <IconButton
      icon="share-social-outline"
      label="Share auction"
      onPress={() => shareLink(`auctions/${id}`, `Auction on Zagaye: ${known.title}`)}
    />
  );

  return (
    <Screen
      scroll
      header={
        <>
          <Header title="Auction" actions={share} />
          <OfflineNotice query={query} />
        </>
      }
      footer={known && hasAuctionActions(known, me.id) && <AuctionActions auction={known} />}
      {...useRefresh(query, history)}
    >
      <QueryState query={query}>
        {(auction) => (
          <>
            <PhotoStrip urls={auction.photos} />
            <AuctionFacts auction={auction} />
            {bids.length > 0 && (
              <Stack>
                <SectionLabel label={counted(auction.bidCount, 'bid')} />
                {bids.map((bid) => (
                  <BidRow key={bid.id} bid={bid} />
                ))}
              </Stack>
            )}
            {history.hasNextPage && (
              <Button
                small
                variant="ghost"
                label="Earlier bids"
                busy={history.isFetchingNextPage}
                onPress={loadMore}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
