interface ShopButtonProps {
  sellerId: string;
}

export function ShopButton(_props: ShopButtonProps) {
  return null;
}
