import { RefundRequest } from '@zagaye/contract';
import { FormTextField } from '@/components/ui';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useAskRefundMutation } from '@/store/orders/api';
import { FormSheet, type OrderSheetProps } from './FormSheet';

export function AskRefundSheet({ order, onClose }: OrderSheetProps) {
  const [ask] = useAskRefundMutation();
  const form = useServerForm(RefundRequest, { reason: '' }, ({ reason }) =>
    ask({ id: order.id, reason }).unwrap().then(onClose),
  );

  return (
    <FormSheet
      title="Ask for a refund"
      subtitle={`${order.shopName} already has your payment, and decides whether to refund it.`}
      submitLabel="Send request"
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="What went wrong?"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
