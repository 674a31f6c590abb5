import type { Order } from '@zagaye/contract';
import { Button } from '@/components/ui';
import { useOnline } from '@/hooks';
import { awaitsDeliveryCharge } from '../remark';
import type { OrderControls } from '../useOrderControls';
import { actionLabel } from '../wording';

interface NextActionButtonProps {
  order: Order;
  controls: OrderControls;
  small?: boolean;
}

/** The one action that is this user's now, if there is one. */
export function NextActionButton({ order, controls, small }: NextActionButtonProps) {
  const online = useOnline();
  const { next, busy, start } = controls;
  if (!next) return null;

  // These can be done now, but the order is really waiting for the other side.
  const canWait =
    (next === 'pay' && awaitsDeliveryCharge(order)) ||
    (next === 'confirm' && order.state === 'paid') ||
    (next === 'priceDelivery' && order.deliveryKobo !== null);
  return (
    <Button
      small={small}
      variant={canWait ? 'tinted' : 'primary'}
      label={actionLabel(order, next)}
      busy={busy}
      disabled={!online}
      onPress={() => start(next)}
    />
  );
}
