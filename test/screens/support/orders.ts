import { randomUUID } from 'node:crypto';
import { type NewOrder, routes } from '@zagaye/contract';
import type { Member } from '../../../dev/server/client/member';

/** Places an order as `sender` for one each of the first two items in the shop of `seller`. */
export async function placeSampleOrder(
  sender: Member,
  seller: Member,
  overrides: Partial<NewOrder> = {},
) {
  const shop = await seller.call(routes.getMyShop);
  const { items } = await seller.call(routes.listShopItems, { id: shop.id, limit: 2 });
  return sender.call(routes.placeOrder, {
    clientId: randomUUID(),
    shopId: shop.id,
    lines: items.map(({ id }) => ({ itemId: id, qty: 1 })),
    ...overrides,
  });
}
