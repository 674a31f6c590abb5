import type { CheckedInput, Item, routes } from '@zagaye/contract';
import { and, desc, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { publishPhotos } from '../media/publish';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { notFound, Refusal } from '../platform/refusal';
import { readShop } from './shops';
import { items, shops } from './tables';
import { hasWords, searchWords } from './word-search';

const itemColumns = {
  id: items.id,
  shopId: items.shopId,
  title: items.title,
  description: items.description,
  priceKobo: items.priceKobo,
  stock: items.stock,
  photos: items.photos,
  hidden: items.hidden,
};

const shopIdOf = (ctx: Context, ownerId: string) =>
  ctx.db.select({ id: shops.id }).from(shops).where(eq(shops.ownerId, ownerId));

export const onSale = and(eq(items.hidden, false), isNull(items.deletedAt));

const ownedBy = (ctx: Context, ownerId: string) =>
  and(inArray(items.shopId, shopIdOf(ctx, ownerId)), isNull(items.deletedAt));

function theOne([item]: Item[]): Item {
  if (!item) throw notFound('item');
  return item;
}

const readItemIf = (ctx: Context, itemId: string, condition: SQL | undefined) =>
  ctx.db
    .select(itemColumns)
    .from(items)
    .where(and(eq(items.id, itemId), condition))
    .then(theOne);

export const readItem = (ctx: Context, userId: string, itemId: string) =>
  readItemIf(ctx, itemId, or(onSale, ownedBy(ctx, userId)));

export const readOwnItem = (ctx: Context, ownerId: string, itemId: string) =>
  readItemIf(ctx, itemId, ownedBy(ctx, ownerId));

export async function listItems(
  ctx: Context,
  userId: string,
  { id, search, cursor, limit }: CheckedInput<typeof routes.listShopItems>,
) {
  const shop = await readShop(ctx, id);
  const rows = await ctx.db
    .select({ serial: items.serial, item: itemColumns })
    .from(items)
    .where(
      and(
        eq(items.shopId, shop.id),
        shop.ownerId === userId ? isNull(items.deletedAt) : onSale,
        search ? hasWords(items.titleWords, search) : undefined,
        olderThan(items.serial, cursor),
      ),
    )
    .orderBy(desc(items.serial))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.serial,
    (row) => row.item,
  );
}

export async function createItem(
  ctx: Context,
  ownerId: string,
  details: CheckedInput<typeof routes.createItem>,
) {
  const [shop] = await shopIdOf(ctx, ownerId);
  if (!shop) throw new Refusal('wrong_state', 'Open your shop before you add an item.');
  await publishPhotos(ctx, ownerId, details.photos ?? []);
  return (
    ctx.db
      .insert(items)
      .values({ ...details, shopId: shop.id, titleWords: searchWords(details.title) })
      // Sets nothing new: it only makes a repeated request return the first one's row.
      .onConflictDoUpdate({ target: [items.shopId, items.clientId], set: { shopId: shop.id } })
      .returning(itemColumns)
      .then(theOne)
  );
}

/** Writes only the fields given, so an edit can't undo the sales made while it was typed. */
export async function updateItem(
  ctx: Context,
  ownerId: string,
  changes: CheckedInput<typeof routes.updateItem>,
) {
  await publishPhotos(ctx, ownerId, changes.photos ?? []);
  return ctx.db
    .update(items)
    .set({ ...changes, titleWords: changes.title && searchWords(changes.title) })
    .where(and(eq(items.id, changes.id), ownedBy(ctx, ownerId)))
    .returning(itemColumns)
    .then(theOne);
}

export const deleteItem = (ctx: Context, ownerId: string, itemId: string) =>
  ctx.db
    .update(items)
    .set({ deletedAt: ctx.clock.now() })
    .where(and(eq(items.id, itemId), ownedBy(ctx, ownerId)))
    .returning(itemColumns)
    .then(theOne);
