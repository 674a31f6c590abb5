/** Text without case or accents, so that "aso oke" finds "Aṣọ òkè". */
export const foldForSearch = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
