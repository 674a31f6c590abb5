import { after, type Auction, endAfterBid, MINUTE_MS, naira, routes } from '@zagaye/contract';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { type Member, useWorld } from '../../support/server';
import { join, openRoom } from '../rooms/fixtures';
import { bid, reread, runDownTo, startAuction } from './fixtures';

const world = useWorld();
let kemi: Member;
let ada: Member;
let tunde: Member;
let auction: Auction;

beforeAll(async () => {
  [kemi, ada, tunde] = await Promise.all([
    world.signUp(),
    world.signUp({ name: 'Ada Obi' }),
    world.signUp({ name: 'Tunde Bakare', tier: 2 }),
  ]);
});

beforeEach(async () => {
  auction = await startAuction(world, kemi);
});

const minutesAdded = async () =>
  (Date.parse((await reread(ada, auction)).endsAt) - Date.parse(auction.endsAt)) / MINUTE_MS;

describe('a bid', () => {
  it('must reach the start, and then the highest plus the increment', async () => {
    expect((await bid(ada, auction, 4_999)).error).toMatchObject({
      code: 'bid_too_low',
      amountKobo: naira(5_000),
    });
    expect((await bid(ada, auction, 5_000)).body).toMatchObject({
      bidderId: ada.id,
      amountKobo: naira(5_000),
    });
    expect((await bid(ada, auction, 5_000)).error?.message).toBe(
      'Your bid of ₦5,000 is already the highest.',
    );
    expect((await bid(tunde, auction, 5_499)).error?.message).toBe('Bid at least ₦5,500.');
    await bid(tunde, auction, 5_500);

    expect(await reread(ada, auction)).toMatchObject({
      highestBidKobo: naira(5_500),
      highestBidderName: 'Tunde Bakare',
      bidCount: 2,
    });
    const { items } = await ada.call(routes.listBids, { id: auction.id });
    expect(items.map(({ bidder }) => bidder.displayName)).toEqual(['Tunde Bakare', 'Ada Obi']);
  });

  it('needs a tier whose limit covers it', async () => {
    const unverified = await world.signUp({ tier: 0 });
    expect((await bid(unverified, auction, 5_000)).error?.code).toBe('verification_required');
    expect((await bid(ada, auction, 50_001)).error).toMatchObject({
      code: 'limit_exceeded',
      limitKobo: naira(50_000),
    });
    expect((await bid(ada, auction, 50_000)).status).toBe(200);
    expect((await bid(tunde, auction, 1_000_001)).error?.limitKobo).toBe(naira(1_000_000));
    expect((await bid(tunde, auction, 1_000_000)).status).toBe(200);
  });

  it('is refused from the seller, and from someone she has blocked', async () => {
    const pest = await world.signUp();
    await kemi.call(routes.blockUser, { userId: pest.id });

    expect((await bid(kemi, auction, 5_000)).error?.code).toBe('forbidden');
    expect((await bid(pest, auction, 5_000)).error?.code).toBe('forbidden');
  });

  it('stands alone when an equal one comes at the same moment', async () => {
    const outcomes = await Promise.all([bid(ada, auction, 6_000), bid(tunde, auction, 6_000)]);

    expect(outcomes.flatMap(({ error }) => error?.code ?? [])).toEqual(['bid_too_low']);
    const { bidderId } = outcomes.find(({ error }) => !error)!.body;
    expect(await reread(ada, auction)).toMatchObject({ highestBidderId: bidderId, bidCount: 1 });
  });

  it('is refused after the end, and a read ends the auction, before any sweep has run', async () => {
    await bid(ada, auction, 5_000);
    await world.ctx.pool.query('update auctions set ends_at = $1 where id = $2', [
      world.now(),
      auction.id,
    ]);

    expect((await bid(tunde, auction, 9_000)).error?.message).toBe('This auction has ended.');
    const [one, other] = await Promise.all([reread(ada, auction), reread(tunde, auction)]);
    expect(one).toMatchObject({ state: 'ended', highestBidderId: ada.id });
    expect(other).toEqual(one);
  });
});

describe('the end', () => {
  it('moves 2 minutes from the old end for each bid in the last 2 minutes', async () => {
    const socket = await kemi.connect();
    await runDownTo(world, auction, 200);
    await bid(ada, auction, 5_000);
    expect(await minutesAdded()).toBe(0);

    await runDownTo(world, auction, 60);
    await bid(tunde, auction, 5_500);
    expect(await minutesAdded()).toBe(2);
    expect(await socket.next('auction:extended')).toEqual(await reread(ada, auction));

    await runDownTo(world, auction, -30);
    expect((await bid(ada, auction, 6_000)).status).toBe(200);
    expect(await minutesAdded()).toBe(4);
  });

  it('moves for a bid exactly 2 minutes before it, and not for one a moment sooner', () => {
    const end = new Date('2030-03-05T12:00:00Z');
    expect(endAfterBid(end, after(end, -120_000))).toEqual(new Date('2030-03-05T12:02:00Z'));
    expect(endAfterBid(end, after(end, -120_001))).toEqual(end);
  });

  it('stays where it is after a refused bid', async () => {
    await runDownTo(world, auction, 60);
    await Promise.all([
      bid(ada, auction, 100),
      bid(ada, auction, 60_000),
      bid(kemi, auction, 5_000),
    ]);
    expect(await minutesAdded()).toBe(0);
  });
});

it('tells the seller, the bidders, the rooms and the readers of a bid, once each, and nobody else', async () => {
  const [neighbour, reader, browser, stranger] = await Promise.all([
    world.signUp(),
    world.signUp(),
    world.signUp(),
    world.signUp(),
  ]);
  const room = await openRoom(neighbour);
  await join(room, kemi);
  auction = await startAuction(world, kemi, { roomIds: [room.id] });
  await bid(ada, auction, 5_000);
  const strangerSocket = await stranger.connect();
  const sockets = await Promise.all(
    [ada, kemi, neighbour, reader, browser].map((member) => member.connect()),
  );
  await reread(reader, auction);
  await browser.call(routes.listAuctions, { shopId: auction.shopId });

  await bid(tunde, auction, 7_000);

  for (const socket of sockets) {
    await socket.next('auction:bid');
    expect(socket.heard('auction:bid')).toMatchObject([
      { id: auction.id, highestBidKobo: naira(7_000) },
    ]);
  }
  expect(await sockets[0]!.next('notice:new')).toMatchObject({
    title: 'You have been outbid',
    link: `auctions/${auction.id}`,
  });
  expect(strangerSocket.heard('auction:bid')).toEqual([]);
});
