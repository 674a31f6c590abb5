import { after, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './lagos-time';

export const AUCTION_RULES = {
  shortestMs: HOUR_MS,
  longestMs: 7 * DAY_MS,
  extensionMs: 2 * MINUTE_MS,
  payWithinMs: DAY_MS,
  rooms: 10,
} as const;

// "One hour from now" is a little under an hour by the time a slow network has carried it.
const TRANSIT_MS = 30 * SECOND_MS;

/** Why an auction starting now can't end then, or undefined if it can. */
export function auctionEndProblem(endsAt: Date, now: Date): string | undefined {
  const length = endsAt.getTime() - now.getTime();
  const fits = length >= AUCTION_RULES.shortestMs - TRANSIT_MS && length <= AUCTION_RULES.longestMs;
  return fits ? undefined : 'Choose an end between 1 hour and 7 days from now';
}

export const lowestBidKobo = (auction: {
  startKobo: number;
  incrementKobo: number;
  highestBidKobo: number | null;
}) =>
  auction.highestBidKobo === null
    ? auction.startKobo
    : auction.highestBidKobo + auction.incrementKobo;

/** The end once a bid is accepted. A late bid moves it on from the old end, not from the bid. */
export const endAfterBid = (endsAt: Date, bidAt: Date) =>
  endsAt.getTime() - bidAt.getTime() <= AUCTION_RULES.extensionMs
    ? after(endsAt, AUCTION_RULES.extensionMs)
    : endsAt;
