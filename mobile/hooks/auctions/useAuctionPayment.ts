import type { Auction } from '@zagaye/contract';
import { useAppNavigation, useMe } from '@/hooks';

/** Opens the payment for an auction that she has won and not yet paid for; otherwise undefined. */
export function useAuctionPayment({ state, highestBidderId, orderId }: Auction) {
  const navigation = useAppNavigation();
  const me = useMe();
  if (state !== 'ended' || highestBidderId !== me.id || !orderId) return undefined;
  return () =>
    navigation.navigate('PaymentConfirm', {
      request: { purpose: 'order', recipient: { orderId } },
    });
}
