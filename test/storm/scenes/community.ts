import { randomUUID } from 'node:crypto';
import { after, HOUR_MS, lowestBidKobo, naira, routes } from '@zagaye/contract';
import type { Dice } from '../dice';
import { pay, payOrder } from '../paying';
import type { Person, Town } from '../town';
import { itemInStock } from './orders';

const AUCTIONS_AT_ONCE = 3;

export async function chat(town: Town, dice: Dice) {
  const [sender, { id: userId }] = dice.several(town.people, 2) as [Person, Person];
  const conversationId = dice.chance(0.5)
    ? town.groupId
    : (await sender.read(routes.createConversation, { type: 'direct', userId })).id;
  await sender.say(conversationId, `How market? ${dice.between(1, 1_000_000)}`);
}

/** A member leaves. Anyone else pays to join, at times twice under two keys. */
export async function visitRoom(town: Town, dice: Dice) {
  const { id, ownerId, feeKobo } = dice.pick(town.rooms);
  const person = dice.pick(town.people.filter((person) => person.id !== ownerId));
  const { myStanding } = await person.read(routes.getRoom, { id });
  const join = () =>
    pay(town, dice, 'room fee', person, {
      purpose: 'room_fee',
      recipient: { roomId: id },
      receiverId: ownerId,
      amountKobo: feeKobo,
    });
  if (myStanding !== 'member') await Promise.all([join(), dice.chance(0.25) && join()]);
  if (myStanding === 'member' || dice.chance(0.3)) {
    await person.act('leave room', routes.removeRoomMember, { id, userId: person.id });
  }
}

async function startAuction(town: Town, dice: Dice) {
  const stall = dice.pick(town.stalls);
  const started = await stall.seller.act('start auction', routes.createAuction, {
    clientId: randomUUID(),
    itemId: await itemInStock(town, dice, stall),
    startKobo: dice.pick([naira(50), 777_777, naira(49_900)]),
    incrementKobo: naira(100),
    endsAt: after(town.cluster.now(), dice.between(2, 6) * HOUR_MS).toISOString(),
  });
  if (started) town.openAuctionIds.add(started.id);
  return started;
}

/** Starts an auction, races equal bids at a live one, or has a winner pay. */
export async function visitAuction(town: Town, dice: Dice) {
  const open = [...town.openAuctionIds];
  const auction =
    open.length < AUCTIONS_AT_ONCE
      ? await startAuction(town, dice)
      : await dice.pick(town.people).read(routes.getAuction, { id: dice.pick(open) });
  if (!auction) return;

  if (auction.state === 'live') {
    const offer = { id: auction.id, amountKobo: lowestBidKobo(auction) };
    const bidders = dice.several(town.people, dice.between(0, 3));
    const bids = await Promise.all(bidders.map(({ act }) => act('bid', routes.placeBid, offer)));
    town.journal.bids.push(...bids.filter((bid) => bid !== undefined));
    return;
  }
  town.openAuctionIds.delete(auction.id);
  if (auction.state !== 'ended') return;
  const winner = town.person(auction.highestBidderId!);
  const order = await winner.read(routes.getOrder, { id: auction.orderId! });
  town.journal.orders.push(order);
  await payOrder(town, dice, 'pay auction', order);
}
