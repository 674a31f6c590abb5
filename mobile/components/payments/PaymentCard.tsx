interface PaymentCardProps {
  paymentId: string;
}

export function PaymentCard(_props: PaymentCardProps) {
  return null;
}
