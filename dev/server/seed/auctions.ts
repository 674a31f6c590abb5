import { after, type Auction, DAY_MS, naira, routes } from '@zagaye/contract';
import type { Member } from '../client/member';
import type { SeedPart } from './part';

export const seedAuctions: SeedPart = ({ cast: { kemi, hauwa, ngozi }, at, now }) => {
  let auction: Auction;
  const bid = (bidder: Member, amount: number) => () =>
    bidder.call(routes.placeBid, { id: auction.id, amountKobo: naira(amount) });

  at(1, '12:00', async () => {
    const shop = await kemi.call(routes.getMyShop);
    const { items } = await kemi.call(routes.listShopItems, { id: shop.id, search: 'aso oke' });
    const rooms = await kemi.call(routes.listRooms, { scope: 'mine' });
    auction = await kemi.call(routes.createAuction, {
      itemId: items[0]!.id,
      startKobo: naira(10_000),
      incrementKobo: naira(500),
      endsAt: after(now(), 4 * DAY_MS).toISOString(),
      roomIds: rooms.items.map((room) => room.id),
    });
  });
  at(1, '12:40', bid(hauwa, 10_000));
  at(1, '15:05', bid(ngozi, 11_000));
  at(1, '18:20', bid(hauwa, 12_500));
};
