import type { Order } from '@zagaye/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { Sheet, useConfirm } from '@/components/shared';
import { Banner, Button } from '@/components/ui';
import { errorText } from '@/utils/errors';

export interface OrderSheetProps {
  order: Order;
  onClose: () => void;
}

interface FormSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  submitLabel: string;
  onSubmit: () => void;
  onClose: () => void;
  /** Closing asks first when something has been typed. */
  form: { isDirty: boolean; isSubmitting: boolean };
  /** Why the last attempt failed. */
  error?: unknown;
  /** A quieter button under the main one. */
  alternative?: ReactNode;
}

/** A short form in a sheet. */
export function FormSheet({
  submitLabel,
  onSubmit,
  onClose,
  form: { isDirty, isSubmitting },
  error,
  alternative,
  ...sheet
}: FormSheetProps) {
  const confirm = useConfirm();

  async function close() {
    const question = {
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      {...sheet}
      visible
      onClose={close}
      footer={
        <>
          {error ? <Banner tone="late" message={errorText(error)} /> : null}
          <Button label={submitLabel} busy={isSubmitting} onPress={onSubmit} />
          {alternative}
        </>
      }
    />
  );
}
