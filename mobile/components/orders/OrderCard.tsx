interface OrderCardProps {
  orderId: string;
}

export function OrderCard(_props: OrderCardProps) {
  return null;
}
