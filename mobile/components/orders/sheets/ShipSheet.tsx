import { orderName, Shipment } from '@zagaye/contract';
import { FormTextField } from '@/components/ui';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useShipOrderMutation } from '@/store/orders/api';
import { DeliveryDetails } from '../detail/DeliveryDetails';
import { countItems } from '../wording';
import { FormSheet, type OrderSheetProps } from './FormSheet';

export function ShipSheet({ order, onClose }: OrderSheetProps) {
  const [ship] = useShipOrderMutation();
  const form = useServerForm(Shipment, { note: '' }, ({ note }) =>
    ship({ id: order.id, note }).unwrap().then(onClose),
  );

  return (
    <FormSheet
      title={`Ship ${orderName(order)}`}
      subtitle={`${countItems(order.lines)} for ${order.buyer.displayName}`}
      submitLabel="Mark as shipped"
      form={form}
      onClose={onClose}
    >
      <DeliveryDetails order={order} />
      <FormTextField
        control={form.control}
        name="note"
        label="Note for the buyer (optional)"
        placeholder={
          order.deliverTo ? "The rider's name and number" : 'Where and when to collect it'
        }
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
