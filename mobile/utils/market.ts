import { formatNaira } from '@zagaye/contract';

/** An amount as it is typed, for a field that draws its own ₦. */
export const typedAmount = (kobo: number) => formatNaira(kobo).replace('₦', '');

export const stockLabel = (stock: number) =>
  stock > 0 ? `${stock.toLocaleString('en')} in stock` : 'Sold out';
