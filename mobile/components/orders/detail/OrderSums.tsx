import { formatNaira, isPaidFor, type Order, type OrderParty } from '@zagaye/contract';
import { DetailRow, Stack } from '@/components/ui';

interface OrderSumsProps {
  order: Order;
  /** The seller also sees the fee and her share. */
  party: OrderParty;
}

function describeCharge({ fulfilment, deliveryKobo, state }: Order) {
  if (deliveryKobo) return formatNaira(deliveryKobo);
  if (fulfilment === 'pickup' || deliveryKobo === 0) return 'Free';
  return state === 'pending' ? 'Not set yet' : 'Not charged';
}

export function OrderSums({ order, party }: OrderSumsProps) {
  const showsShare = party === 'seller' && order.state !== 'cancelled';
  const isDelivery = order.fulfilment === 'delivery';
  const net = formatNaira(order.totalKobo - order.feeKobo);
  return (
    <Stack gap="sm">
      {(isDelivery || !showsShare) && (
        <DetailRow label={isDelivery ? 'Delivery' : 'Pickup'} value={describeCharge(order)} />
      )}
      <DetailRow label="Total" value={formatNaira(order.totalKobo)} />
      {showsShare && (
        <>
          <DetailRow
            label={order.state === 'refunded' ? 'Fee returned' : 'Service fee'}
            value={formatNaira(-order.feeKobo)}
          />
          {isPaidFor(order) ? (
            <DetailRow label="You received" value={net} tone="paid" />
          ) : (
            <DetailRow
              label={order.state === 'pending' ? 'You will get' : 'You gave back'}
              value={net}
            />
          )}
        </>
      )}
    </Stack>
  );
}
