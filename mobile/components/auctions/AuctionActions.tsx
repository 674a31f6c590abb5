import type { Auction } from '@zagaye/contract';
import { useState } from 'react';
import { Button } from '@/components/ui';
import { useAppNavigation, useMe, useOnline } from '@/hooks';
import { useAuctionPayment } from '@/hooks/auctions';
import { BidSheet } from './BidSheet';

/** Anyone but the seller can act on a live `auction`; only the seller and the winner on an ended one. */
export const hasAuctionActions = (auction: Auction, userId: string) =>
  auction.state === 'live'
    ? userId !== auction.sellerId
    : [auction.sellerId, auction.highestBidderId].includes(userId);

/** The footer of the auction screen. Render it only if `hasAuctionActions` is true. */
export function AuctionActions({ auction }: { auction: Auction }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const online = useOnline();
  const pay = useAuctionPayment(auction);
  const [isBidding, setIsBidding] = useState(false);
  const { state, sellerId, orderId, shopId } = auction;

  if (state === 'unsold' && sellerId === me.id) {
    return (
      <Button
        label="Start another auction"
        onPress={() => navigation.navigate('AuctionEditor', { shopId })}
      />
    );
  }
  if (orderId) {
    return (
      <>
        <Button
          variant="secondary"
          label="View order"
          onPress={() => navigation.navigate('Order', { orderId })}
        />
        {pay && <Button label="Pay now" disabled={!online} onPress={pay} />}
      </>
    );
  }
  if (me.tier === 0)
    return <Button label="Verify to bid" onPress={() => navigation.navigate('Verification')} />;
  return (
    <>
      <Button label="Place a bid" disabled={!online} onPress={() => setIsBidding(true)} />
      {isBidding && <BidSheet auction={auction} onClose={() => setIsBidding(false)} />}
    </>
  );
}
