import { type SQLWrapper, sql } from 'drizzle-orm';

/** Lower case with no accents or tone marks, so that "ade" matches "Adé". */
export const foldText = (text: SQLWrapper | string) =>
  sql`lower(regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f]', '', 'g'))`;

/** Matches where `foldedText`, a result of `foldText`, contains `search`. */
export const containsText = (foldedText: SQLWrapper, search: string) =>
  sql`strpos(${foldedText}, ${foldText(search)}) > 0`;
