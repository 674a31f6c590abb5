import { zodResolver } from '@hookform/resolvers/zod';
import {
  deliveryCharge,
  formatNaira,
  linesTotalKobo,
  parseNaira,
  typedNaira,
} from '@zagaye/contract';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, DetailRow, FormAmountField } from '@/components/ui';
import { usePriceDeliveryMutation } from '@/store/orders/api';
import { DeliveryDetails } from '../detail/DeliveryDetails';
import { amountText } from '../wording';
import { FormSheet, type OrderSheetProps } from './FormSheet';

const ChargeForm = z.object({ charge: typedNaira.pipe(deliveryCharge) });

export function DeliveryChargeSheet({ order, onClose }: OrderSheetProps) {
  const [priceDelivery, { error, isLoading }] = usePriceDeliveryMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ChargeForm),
    defaultValues: { charge: order.deliveryKobo ? amountText(order.deliveryKobo) : '' },
  });
  const typedKobo = parseNaira(useWatch({ control, name: 'charge' })).kobo ?? 0;

  async function save(deliveryKobo: number) {
    if ((await priceDelivery({ id: order.id, deliveryKobo })).data) onClose();
  }
  const submit = handleSubmit(({ charge }) => save(charge));

  return (
    <FormSheet
      title="Set delivery charge"
      submitLabel="Save charge"
      form={formState}
      error={error}
      onSubmit={submit}
      onClose={onClose}
      alternative={
        <Button
          small
          variant="ghost"
          label="Deliver for free"
          disabled={isLoading}
          onPress={() => save(0)}
        />
      }
    >
      <FormAmountField
        control={control}
        name="charge"
        label="Charge"
        autoFocus
        onSubmitEditing={submit}
      />
      <DetailRow
        strong
        label="The buyer pays"
        value={formatNaira(linesTotalKobo(order.lines) + typedKobo)}
      />
      <DeliveryDetails order={order} />
    </FormSheet>
  );
}
