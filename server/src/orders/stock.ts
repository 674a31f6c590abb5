import { and, eq, sql } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { createLookup } from '../platform/lookup';
import { outOfStock, takeStock } from '../shops/stock';
import { items } from '../shops/tables';

interface Wanted {
  itemId: string;
  qty: number;
}

interface Basket {
  shopId: string;
  lines: Wanted[];
}

/** One entry an item, however many lines name it. */
export function byItem(lines: Wanted[]): Wanted[] {
  const totals = new Map<string, number>();
  for (const { itemId, qty } of lines) totals.set(itemId, qty + (totals.get(itemId) ?? 0));
  return [...totals].map(([itemId, qty]) => ({ itemId, qty }));
}

const selectItems = (db: Context['db']) =>
  db
    .select({
      id: items.id,
      title: items.title,
      photos: items.photos,
      priceKobo: items.priceKobo,
      stock: items.stock,
      hidden: items.hidden,
      deletedAt: items.deletedAt,
    })
    .from(items)
    .where(
      and(
        sql`${items.id} = any(${sql.placeholder('ids')})`,
        eq(items.shopId, sql.placeholder('shopId')),
      ),
    );
const readItems = createLookup(selectItems);
const lockItems = statement((db) => selectItems(db).orderBy(items.id).for('no key update'));

/** Those of the basket's items that belong to its shop, by id. */
export async function readShelf(ctx: Context, { shopId, lines }: Basket, lock = false) {
  const ids = lines.map((line) => line.itemId);
  const found = await (lock ? lockItems : readItems)(ctx, { shopId, ids });
  return new Map(found.map((item) => [item.id, item]));
}

/** Throws `out_of_stock` for the first item whose total `qty` exceeds its stock, naming its line. */
export function refuseIfShort(itemsById: Map<string, { stock: number }>, lines: Wanted[]) {
  for (const { itemId, qty } of byItem(lines)) {
    const stock = itemsById.get(itemId)?.stock ?? 0;
    if (qty <= stock) continue;
    throw outOfStock(stock, `lines.${lines.findIndex((line) => line.itemId === itemId)}.qty`);
  }
}

/** Undoes a return of stock as far as it has not been sold since, and gives what it took. */
export async function retakeStock(tx: Tx, basket: Basket) {
  const shelf = await readShelf(tx, basket, true);
  const available = byItem(basket.lines)
    .map(({ itemId, qty }) => ({ itemId, qty: Math.min(qty, shelf.get(itemId)?.stock ?? 0) }))
    .filter(({ qty }) => qty > 0);
  await takeStock(tx, available);
  return available;
}
