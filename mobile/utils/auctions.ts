import { formatNaira, type Auction } from '@zagaye/contract';

/** The one amount that sums an auction up, with its name. */
export function priceOf({ state, startKobo, highestBidKobo }: Auction) {
  if (highestBidKobo === null) return { label: 'Starting bid', value: formatNaira(startKobo) };
  const isWon = state === 'ended' || state === 'paid';
  return { label: isWon ? 'Winning bid' : 'Highest bid', value: formatNaira(highestBidKobo) };
}

/** Who is ahead, or how it ended, as told to this user. */
export function newsOf({ state, highestBidderId, highestBidderName }: Auction, userId: string) {
  if (highestBidderId === null) return state === 'live' ? 'No bids yet' : 'It ended with no bids';
  const isMine = highestBidderId === userId;
  const who = isMine ? 'You' : highestBidderName;
  return {
    live: `${who} ${isMine ? 'have' : 'has'} the highest bid`,
    ended: `${who} won this auction`,
    paid: `${who} won and paid`,
    unsold: 'The winning bid was not paid',
  }[state];
}
