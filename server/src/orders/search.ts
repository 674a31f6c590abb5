import { type Column, eq } from 'drizzle-orm';
import { hasWords, searchWords } from '../shops/word-search';
import type { OrderRecord } from './record';

// Each word starts with part of its searcher's id, so a search reads only that user's corner of
// the index, however many other shops have a customer of that name.
const wordsFor = (userId: string, text: string) =>
  searchWords(text).replace(/\S+/g, `${userId.slice(0, 8)}$&`);

/** The seller finds an order by its buyer, and the buyer by its shop. */
export const searchWordsOf = (order: Pick<OrderRecord, 'sellerId' | 'buyer' | 'shopName'>) =>
  `${wordsFor(order.sellerId, order.buyer.displayName)} ${wordsFor(order.buyer.id, order.shopName)}`;

/** "148", "#148" and "Order 148" mean a number; anything else is the start of names. */
export function matchesSearch(
  order: Record<'number' | 'searchWords', Column>,
  userId: string,
  search: string,
) {
  const number = /^(?:order)?\s*#?\s*(\d{1,9})$/i.exec(search)?.[1];
  return number
    ? eq(order.number, Number(number))
    : hasWords(order.searchWords, wordsFor(userId, search));
}
