import type { DeliveryAddress } from '@zagaye/contract';
import { useChooseDeliveryMutation } from '@/store/orders/api';
import { AddressSheet } from './AddressSheet';
import type { OrderSheetProps } from './FormSheet';
import { ShortcutButton } from './ShortcutButton';

export function ChooseDeliverySheet({ order, onClose }: OrderSheetProps) {
  const [chooseDelivery] = useChooseDeliveryMutation();
  const save = (deliverTo: DeliveryAddress | null) =>
    chooseDelivery({ id: order.id, deliverTo }).unwrap().then(onClose);

  return (
    <AddressSheet
      current={order.deliverTo}
      onSave={save}
      onClose={onClose}
      alternative={
        order.deliverTo && <ShortcutButton label="Pick it up instead" send={() => save(null)} />
      }
    />
  );
}
