import type { Auction } from '@zagaye/contract';
import { useState } from 'react';
import { Button } from '@/components/ui';
import { useAppNavigation, useMe, useOnline } from '@/hooks';
import { useAuctionPayment } from '@/hooks/auctions';
import { BidSheet } from './BidSheet';

/** What this user can do about an auction now. */
export function AuctionActions({ auction }: { auction: Auction }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const online = useOnline();
  const pay = useAuctionPayment(auction);
  const [isBidding, setIsBidding] = useState(false);
  const { state, sellerId, highestBidderId, orderId, shopId } = auction;

  if (state === 'unsold' && sellerId === me.id) {
    return (
      <Button
        label="Start another auction"
        onPress={() => navigation.navigate('AuctionEditor', { shopId })}
      />
    );
  }
  if (orderId && [sellerId, highestBidderId].includes(me.id)) {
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
  if (state !== 'live' || sellerId === me.id) return null;
  if (me.tier === 0)
    return <Button label="Verify to bid" onPress={() => navigation.navigate('Verification')} />;
  return (
    <>
      <Button label="Place a bid" disabled={!online} onPress={() => setIsBidding(true)} />
      {isBidding && <BidSheet auction={auction} onClose={() => setIsBidding(false)} />}
    </>
  );
}
