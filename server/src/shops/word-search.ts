import { foldForSearch } from '@zagaye/contract';
import { type Column, sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

const LETTERS_COMPARED = 12;

/** Each word's letters and digits. Nothing else is kept, so nothing typed can be search syntax. */
function lettersByWord(text: string) {
  const words =
    foldForSearch(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => [...word].slice(0, LETTERS_COMPARED));
}

/** Holds `searchWords`. With a GIN index, searching a whole table reads only the matches. */
export const wordsColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * Every beginning of every word. A prefix query would need only the words, but the planner can't
 * tell how common a prefix is, and reads every match of one letter to fill a page.
 */
export const searchWords = (text: string) =>
  lettersByWord(text)
    .flatMap((letters) => letters.map((_, last) => letters.slice(0, last + 1).join('')))
    .join(' ');

/** Matches where each typed word begins one of the column's: "aso ok" finds "Aṣọ òkè". */
export function hasWords(column: Column, typed: string) {
  const words = lettersByWord(typed).map((letters) => letters.join(''));
  return words.length > 0 ? sql`${column} @@ ${words.join(' & ')}::tsquery` : sql`false`;
}
