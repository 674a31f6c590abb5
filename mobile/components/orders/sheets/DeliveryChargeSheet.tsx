import {
  deliveryCharge,
  formatNaira,
  linesTotalKobo,
  parseNaira,
  typedNaira,
} from '@zagaye/contract';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DetailRow, FormAmountField } from '@/components/ui';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { usePriceDeliveryMutation } from '@/store/orders/api';
import { typedAmount } from '@/utils/market';
import { DeliveryDetails } from '../detail/DeliveryDetails';
import { FormSheet, type OrderSheetProps } from './FormSheet';
import { ShortcutButton } from './ShortcutButton';

const ChargeForm = z.object({ charge: typedNaira.pipe(deliveryCharge) });

export function DeliveryChargeSheet({ order, onClose }: OrderSheetProps) {
  const [priceDelivery] = usePriceDeliveryMutation();
  const save = (deliveryKobo: number) =>
    priceDelivery({ id: order.id, deliveryKobo }).unwrap().then(onClose);
  const form = useServerForm(
    ChargeForm,
    { charge: order.deliveryKobo ? typedAmount(order.deliveryKobo) : '' },
    ({ charge }) => save(charge),
  );
  const typedKobo = parseNaira(useWatch({ control: form.control, name: 'charge' })).kobo ?? 0;

  return (
    <FormSheet
      title="Set delivery charge"
      submitLabel="Save charge"
      form={form}
      onClose={onClose}
      alternative={<ShortcutButton label="Deliver for free" send={() => save(0)} />}
    >
      <FormAmountField
        control={form.control}
        name="charge"
        label="Charge"
        autoFocus
        onSubmitEditing={form.submit}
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
