import type { CheckedInput, ListedShop, Page, routes } from '@zagaye/contract';
import { and, desc, eq, exists, inArray, lte, type SQL, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { onSale } from './items';
import { selectShops } from './shops';
import { items, shops } from './tables';
import { hasWords } from './word-search';

const PREVIEW_ITEMS = 3;

/** Each shop's newest few items. */
function previewItems(ctx: Context, shopIds: string[]) {
  const newest = ctx.db
    .select()
    .from(items)
    .where(and(eq(items.shopId, shops.id), onSale))
    .orderBy(desc(items.serial))
    .limit(PREVIEW_ITEMS)
    .as('newest');
  return ctx.db
    .select({
      shopId: shops.id,
      item: {
        id: newest.id,
        title: newest.title,
        priceKobo: newest.priceKobo,
        photos: newest.photos,
      },
    })
    .from(shops)
    .crossJoinLateral(newest)
    .where(inArray(shops.id, shopIds))
    .orderBy(desc(newest.serial));
}

/** Each shop's newest few matches. One scan serves all shops, so a rare word can use its index. */
function previewMatches(ctx: Context, shopIds: string[], search: string) {
  const { shopId, id, title, priceKobo, photos } = items;
  const matches = ctx.db
    .select({
      shopId,
      item: { id, title, priceKobo, photos },
      rank: sql`row_number() over (partition by ${shopId} order by ${items.serial} desc)`.as(
        'rank',
      ),
    })
    .from(items)
    .where(and(inArray(shopId, shopIds), onSale, hasWords(items.titleWords, search)))
    .as('matches');
  return ctx.db
    .select()
    .from(matches)
    .where(lte(matches.rank, PREVIEW_ITEMS))
    .orderBy(matches.rank);
}

export async function listShops(
  ctx: Context,
  { search, ownerId, cursor, limit }: CheckedInput<typeof routes.listShops>,
): Promise<Page<ListedShop>> {
  const inRange = and(
    ownerId ? eq(shops.ownerId, ownerId) : undefined,
    olderThan(shops.serial, cursor),
  );
  const pageWhere = (condition: SQL) =>
    ctx.db
      .select({ id: shops.id })
      .from(shops)
      .where(and(inRange, condition))
      .orderBy(desc(shops.serial))
      .limit(limit + 1);
  const hasItemOnSale = (itemCondition?: SQL) =>
    exists(
      ctx.db
        .select({ id: items.id })
        .from(items)
        .where(and(eq(items.shopId, shops.id), onSale, itemCondition)),
    );
  // A page from each side, where one "or" could use neither index.
  const matches = (typed: string) =>
    inArray(
      shops.id,
      union(
        pageWhere(hasWords(shops.nameWords, typed)),
        pageWhere(hasItemOnSale(hasWords(items.titleWords, typed))),
      ),
    );
  // Browsing omits shops with no item on sale. `ownerId` and `search` still find them.
  const isListed = and(inRange, ownerId ? undefined : hasItemOnSale());

  const rows = await selectShops(ctx, search ? matches(search) : isListed)
    .orderBy(desc(shops.serial))
    .limit(limit + 1);

  const shopIds = rows.map((row) => row.shop.id);
  const [newest, found] = await Promise.all([
    previewItems(ctx, shopIds),
    search ? previewMatches(ctx, shopIds, search) : [],
  ]);
  function previewOf(shopId: string) {
    const isHere = (row: { shopId: string }) => row.shopId === shopId;
    return (found.some(isHere) ? found : newest).filter(isHere).map((row) => row.item);
  }

  return toPage(
    rows,
    limit,
    (row) => row.serial,
    ({ shop, owner }) => ({ ...shop, owner, preview: previewOf(shop.id) }),
  );
}
