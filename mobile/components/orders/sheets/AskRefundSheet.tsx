import { zodResolver } from '@hookform/resolvers/zod';
import { RefundRequest } from '@zagaye/contract';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/ui';
import { useAskRefundMutation } from '@/store/orders/api';
import { FormSheet, type OrderSheetProps } from './FormSheet';

export function AskRefundSheet({ order, onClose }: OrderSheetProps) {
  const [ask, { error }] = useAskRefundMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(RefundRequest),
    defaultValues: { reason: '' },
  });
  const submit = handleSubmit(async ({ reason }) => {
    if ((await ask({ id: order.id, reason })).data) onClose();
  });

  return (
    <FormSheet
      title="Ask for a refund"
      subtitle={`${order.shopName} already has your payment, and decides whether to refund it.`}
      submitLabel="Send request"
      form={formState}
      error={error}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormTextField control={control} name="reason" label="What went wrong?" multiline autoFocus />
    </FormSheet>
  );
}
