import { type Column, sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';
import { foldForSearch } from '../platform/search';

// Only letters and digits, so nothing typed can be read as search syntax.
const wordsOf = (text: string) =>
  foldForSearch(text)
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]{1,64}/gu) ?? [];

/** Holds `searchWords`. With a GIN index, searching a whole table reads only the matches. */
export const wordsColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const searchWords = (text: string) => wordsOf(text).join(' ');

/** Matches where each typed word begins one of the column's: "aso ok" finds "Aṣọ òkè". */
export function hasWords(column: Column, typed: string) {
  const beginnings = wordsOf(typed).map((word) => `${word}:*`);
  return beginnings.length > 0 ? sql`${column} @@ ${beginnings.join(' & ')}::tsquery` : sql`false`;
}
