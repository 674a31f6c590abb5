import { type Column, like } from 'drizzle-orm';

/** Text without case or accents, so that "aso oke" finds "Aṣọ òkè". Store it beside the original. */
export const foldForSearch = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** Matches a folded column against what was typed, in which % and _ are only characters. */
export const containsText = (folded: Column, typed: string) =>
  like(folded, `%${foldForSearch(typed).replace(/[\\%_]/g, '\\$&')}%`);
