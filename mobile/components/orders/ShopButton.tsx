import { useState } from 'react';
import { Chip } from '@/components/ui';
import { useShopOf } from '@/store/market';
import { ShopSheet } from './ShopSheet';

/** Opens that user's catalogue. It draws nothing if she has no shop. */
export function ShopButton({ sellerId }: { sellerId: string }) {
  const shop = useShopOf(sellerId);
  const [open, setOpen] = useState(false);
  if (!shop) return null;
  return (
    <>
      <Chip label="Shop" icon="storefront-outline" onPress={() => setOpen(true)} />
      <ShopSheet shopId={shop.id} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
