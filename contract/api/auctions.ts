import { z } from 'zod';
import { AUCTION_RULES } from '../rules/auctions';
import { naira } from '../rules/naira';
import { TIER_LIMITS } from '../rules/tiers';
import { amountBetween, byId, id, instant, kobo, pageOf, PageQuery, Person } from './fields';
import type { Routes } from './route';
import { ITEM_RULES } from './shops';

export const Auction = z
  .object({
    id,
    itemId: id,
    title: z.string(),
    description: z.string(),
    photos: z.array(z.string()),
    shopId: id,
    shopName: z.string(),
    sellerId: id,
    startKobo: kobo,
    incrementKobo: kobo,
    endsAt: instant,
    highestBidKobo: kobo.nullable(),
    highestBidderId: id.nullable(),
    highestBidderName: z.string().nullable(),
    bidCount: z.int(),
    state: z.enum(['live', 'ended', 'paid', 'unsold']),
    orderId: id.nullable().describe("The winner's order. Only she and the seller can read it."),
    payBy: instant.nullable(),
    version: z.int().describe('Grows with each change, so that a late event can be told apart.'),
  })
  .meta({ id: 'Auction' });
export type Auction = z.infer<typeof Auction>;

export const Bid = z
  .object({ id, auctionId: id, bidderId: id, bidder: Person, amountKobo: kobo, at: instant })
  .meta({ id: 'Bid' });
export type Bid = z.infer<typeof Bid>;

// Nobody could bid above the highest tier's limit.
const HIGHEST_BID_KOBO = TIER_LIMITS[2].perPaymentKobo;

export const AuctionDetails = z.object({
  itemId: z.string('Choose an item').min(1, 'Choose an item').pipe(id),
  startKobo: amountBetween('The starting bid', ITEM_RULES.minPriceKobo, HIGHEST_BID_KOBO),
  incrementKobo: amountBetween('The increment', naira(1), HIGHEST_BID_KOBO),
  endsAt: z.iso.datetime({ offset: true, error: 'Choose when the auction ends' }),
  roomIds: z
    .array(id)
    .max(AUCTION_RULES.rooms, `An auction can be posted in ${AUCTION_RULES.rooms} rooms at most`)
    .default([]),
});

export const auctionRoutes = {
  createAuction: {
    method: 'POST',
    path: '/auctions',
    summary: 'Auction one unit of my item; a repeated clientId returns the first Auction',
    input: AuctionDetails.extend({ clientId: id.optional() }),
    reply: Auction,
  },
  listAuctions: {
    method: 'GET',
    path: '/auctions',
    summary: "List a shop's live auctions, and hear their events from now on",
    input: PageQuery.extend({ shopId: id }),
    reply: pageOf(Auction),
  },
  getAuction: {
    method: 'GET',
    path: '/auctions/:id',
    summary: 'Read an auction, and hear its events from now on',
    params: byId,
    reply: Auction,
  },
  placeBid: {
    method: 'POST',
    path: '/auctions/:id/bids',
    summary: 'Bid',
    params: byId,
    input: z.object({
      amountKobo: z.int('Enter the bid in whole kobo').positive('A bid must be more than ₦0'),
    }),
    reply: Bid,
  },
  listBids: {
    method: 'GET',
    path: '/auctions/:id/bids',
    summary: "List an auction's bids",
    params: byId,
    input: PageQuery,
    reply: pageOf(Bid),
  },
} as const satisfies Routes;

export interface AuctionEvents {
  'auction:bid': (auction: Auction) => void;
  'auction:extended': (auction: Auction) => void;
  /** Its state changed. */
  'auction:update': (auction: Auction) => void;
}
