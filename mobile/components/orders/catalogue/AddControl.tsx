import type { Item } from '@zagaye/contract';
import { Button, QuantityStepper } from '@/components/ui';
import type { Basket } from '@/hooks/orders';

/** Puts an item in the basket, and then changes how many. */
export function AddControl({ item, basket }: { item: Item; basket: Basket }) {
  const qty = basket.qtyOf(item);
  if (item.stock === 0) return null;
  return qty > 0 ? (
    <QuantityStepper
      label={item.title}
      value={qty}
      max={item.stock}
      onChange={(next) => basket.setQty(item, next)}
    />
  ) : (
    <Button
      small
      variant="tinted"
      label="Add"
      aria-label={`Add ${item.title}`}
      disabled={basket.isFull}
      onPress={() => basket.setQty(item, 1)}
    />
  );
}
