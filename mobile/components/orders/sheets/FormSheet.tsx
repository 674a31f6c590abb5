import type { Order } from '@zagaye/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet } from '@/components/shared';
import { Banner, Button } from '@/components/ui';
import { useGuardedClose } from '@/hooks/forms';
import type { useServerForm } from '@/hooks/profile/useServerForm';

export interface OrderSheetProps {
  order: Order;
  onClose: () => void;
}

interface FormSheetProps<Typed extends FieldValues, Checked> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  form: ReturnType<typeof useServerForm<Typed, Checked>>;
  submitLabel: string;
  /** A quieter button under the main one. */
  alternative?: ReactNode;
  onClose: () => void;
}

/** A short form in a sheet. Closing it asks first when something has been typed. */
export function FormSheet<Typed extends FieldValues, Checked>({
  form,
  submitLabel,
  alternative,
  onClose,
  ...sheet
}: FormSheetProps<Typed, Checked>) {
  const { isDirty } = useFormState({ control: form.control });
  const requestClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      {...sheet}
      visible
      onClose={requestClose}
      footer={
        <>
          {form.problem ? <Banner tone="late" message={form.problem} /> : null}
          <Button {...form.button(submitLabel)} />
          {alternative}
        </>
      }
    />
  );
}
