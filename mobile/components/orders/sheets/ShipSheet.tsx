import { zodResolver } from '@hookform/resolvers/zod';
import { orderName, Shipment } from '@zagaye/contract';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/ui';
import { useShipOrderMutation } from '@/store/orders/api';
import { DeliveryDetails } from '../detail/DeliveryDetails';
import { countItems } from '../wording';
import { FormSheet, type OrderSheetProps } from './FormSheet';

export function ShipSheet({ order, onClose }: OrderSheetProps) {
  const [ship, { error }] = useShipOrderMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(Shipment),
    defaultValues: { note: '' },
  });
  const submit = handleSubmit(async ({ note }) => {
    if ((await ship({ id: order.id, note })).data) onClose();
  });

  return (
    <FormSheet
      title={`Ship ${orderName(order)}`}
      subtitle={`${countItems(order.lines)} for ${order.buyer.displayName}`}
      submitLabel="Mark as shipped"
      form={formState}
      error={error}
      onSubmit={submit}
      onClose={onClose}
    >
      <DeliveryDetails order={order} />
      <FormTextField
        control={control}
        name="note"
        label="Note for the buyer (optional)"
        placeholder={
          order.deliverTo ? "The rider's name and number" : 'Where and when to collect it'
        }
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
