interface ShopSheetProps {
  shopId: string;
  visible: boolean;
  onClose: () => void;
  firstItemId?: string;
}

export function ShopSheet(_props: ShopSheetProps) {
  return null;
}
