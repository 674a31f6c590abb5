import { LIMITS, linesTotalKobo, type Item } from '@zagaye/contract';
import { useState } from 'react';
import { useListShopItemsInfiniteQuery } from '@/store/market';
import { itemsOf } from '@/store/pages';

type BasketLine = Item & { qty: number };

/** What is being chosen from a shop. It outlives its sheet, which loads nothing while closed. */
export function useBasket(shopId: string, open: boolean, firstItemId?: string) {
  const shelf = itemsOf(useListShopItemsInfiniteQuery({ id: shopId }, { skip: !open }).currentData);
  const [chosen, setChosen] = useState<BasketLine[]>();

  const first = shelf.filter(({ id }) => id === firstItemId).map((item) => ({ ...item, qty: 1 }));
  // Prices and stock follow the shelf as it is refreshed.
  const lines = (chosen ?? first)
    .map((line) => ({ ...line, ...shelf.find(({ id }) => id === line.id) }))
    .map((line) => ({ ...line, qty: Math.min(line.qty, line.stock) }))
    .filter(({ qty }) => qty > 0);
  const qtyOf = (item: Item) => lines.find(({ id }) => id === item.id)?.qty ?? 0;

  return {
    lines,
    totalKobo: linesTotalKobo(lines),
    isFull: lines.length >= LIMITS.orderLines,
    qtyOf,
    setQty: (item: Item, qty: number) =>
      setChosen(
        qtyOf(item) > 0
          ? lines.map((line) => (line.id === item.id ? { ...item, qty } : line))
          : [...lines, { ...item, qty }],
      ),
    reset: () => setChosen(undefined),
  };
}

export type Basket = ReturnType<typeof useBasket>;
