import { DeliveryAddress, formatPhone } from '@zagaye/contract';
import type { ReactNode } from 'react';
import { FormPhoneField, FormTextField } from '@/components/ui';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useMe } from '@/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { addressUsed, selectLastAddress } from '@/store/orders/last-address';
import { FormSheet } from './FormSheet';

interface AddressSheetProps {
  /** What the fields start with, in place of the last address used. */
  current?: DeliveryAddress | null;
  onSave: (deliverTo: DeliveryAddress) => unknown;
  onClose: () => void;
  alternative?: ReactNode;
}

/** Takes a delivery address, and remembers it for the next order. */
export function AddressSheet({ current, onSave, ...sheet }: AddressSheetProps) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const last = useAppSelector(selectLastAddress);
  const start = current ?? last ?? { address: '', landmark: '', phone: me.phone };
  const typed = { ...start, phone: formatPhone(start.phone).replace(/^0/, '') };
  const form = useServerForm(DeliveryAddress, typed, (deliverTo) => {
    dispatch(addressUsed(deliverTo));
    return onSave(deliverTo);
  });

  return (
    <FormSheet
      {...sheet}
      title="Where should it go?"
      subtitle="The seller sets the delivery charge from this."
      submitLabel="Deliver here"
      form={form}
    >
      <FormTextField
        control={form.control}
        name="address"
        label="Address"
        placeholder="House number, street and area"
        autoComplete="street-address"
      />
      <FormTextField
        control={form.control}
        name="landmark"
        label="Landmark"
        placeholder="The nearest bus stop or market"
      />
      <FormPhoneField control={form.control} name="phone" label="Phone for the rider to call" />
    </FormSheet>
  );
}
