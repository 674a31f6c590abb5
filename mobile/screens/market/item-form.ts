import {
  formatNaira,
  ItemDetails,
  serviceFeeKobo,
  TIER_LIMITS,
  typedNaira,
  type Item,
} from '@zagaye/contract';
import { z } from 'zod';
import { typedAmount } from '@/utils/market';

const WHOLE_NUMBER = /^(\d+|\d{1,3}(,\d{3})+)$/;

const typedCount = z
  .string()
  .trim()
  .transform((typed) => (WHOLE_NUMBER.test(typed) ? Number(typed.replaceAll(',', '')) : NaN));

export const ItemForm = ItemDetails.omit({ hidden: true })
  .required()
  .extend({
    priceKobo: typedNaira.pipe(ItemDetails.shape.priceKobo),
    stock: typedCount.pipe(ItemDetails.shape.stock),
  });

export const itemFormValues = (item?: Item): z.input<typeof ItemForm> => ({
  photos: item?.photos ?? [],
  title: item?.title ?? '',
  priceKobo: item ? typedAmount(item.priceKobo) : '',
  stock: String(item?.stock ?? 1),
  description: item?.description ?? '',
});

/** Sending the stock unchanged would put back whatever was sold while she edited. */
export const changesTo = (
  item: Item,
  details: z.output<typeof ItemForm>,
): Partial<typeof details> =>
  Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) => String(value) !== String(item[field as keyof Item]),
    ),
  );

/** What a seller should know of the price as she types it. */
export function priceNotes(typed: string): { takings?: string; warning?: string } {
  const priceKobo = ItemForm.shape.priceKobo.safeParse(typed).data;
  if (priceKobo === undefined) return {};
  const feeKobo = serviceFeeKobo(priceKobo);
  const limitKobo = TIER_LIMITS[2].perPaymentKobo;
  if (priceKobo > limitKobo) {
    return {
      warning: `No buyer can pay more than ${formatNaira(limitKobo)} at once, so an order at this price can’t be paid on Zagaye.`,
    };
  }
  return {
    takings: `You receive ${formatNaira(priceKobo - feeKobo)} after the ${formatNaira(feeKobo)} service fee.`,
  };
}
