import type { CheckedInput, routes, Shop } from '@zagaye/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context, Tx } from '../platform/context';
import { notFound } from '../platform/refusal';
import { items, shops } from './tables';
import { searchWords } from './word-search';

/** The open shops that meet a condition. */
export const selectShops = (ctx: Context, condition: SQL | undefined) =>
  ctx.db
    .select({
      serial: shops.serial,
      owner: personColumns,
      shop: {
        id: shops.id,
        ownerId: shops.ownerId,
        name: shops.name,
        description: shops.description,
        active: shops.active,
        completedOrders: shops.completedOrders,
        ownerVerified: sql<boolean>`${users.tier} > 0`,
      },
    })
    .from(shops)
    .innerJoin(users, eq(users.id, shops.ownerId))
    .where(and(eq(shops.active, true), condition));

async function readShopWhere(ctx: Context, condition: SQL): Promise<Shop> {
  const [row] = await selectShops(ctx, condition);
  if (!row) throw notFound('shop');
  return { ...row.shop, owner: row.owner };
}

export const readShop = (ctx: Context, shopId: string) => readShopWhere(ctx, eq(shops.id, shopId));

export const readShopOf = (ctx: Context, ownerId: string) =>
  readShopWhere(ctx, eq(shops.ownerId, ownerId));

export async function saveShop(
  ctx: Context,
  ownerId: string,
  details: CheckedInput<typeof routes.saveShop>,
) {
  const fields = { ...details, nameWords: searchWords(details.name) };
  await ctx.db
    .insert(shops)
    .values({ ownerId, ...fields })
    .onConflictDoUpdate({ target: shops.ownerId, set: fields });
  return readShopOf(ctx, ownerId);
}

/** The rows stay, emptied, for the orders that name them. */
export async function eraseShop(tx: Tx, ownerId: string) {
  const [shop] = await tx.db
    .update(shops)
    .set({ active: false, name: 'Closed shop', nameWords: '', description: '' })
    .where(eq(shops.ownerId, ownerId))
    .returning({ id: shops.id });
  if (!shop) return;
  await tx.db
    .update(items)
    .set({
      title: 'Deleted item',
      titleWords: '',
      description: '',
      photos: [],
      deletedAt: tx.clock.now(),
    })
    .where(eq(items.shopId, shop.id));
}
