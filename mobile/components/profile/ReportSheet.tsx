import { routes, type ReportReason, type ReportSubject } from '@zagaye/contract';
import { useWatch } from 'react-hook-form';
import { Sheet } from '@/components/shared';
import { Banner, Button, FormChoiceGroup, FormTextField, useToast } from '@/components/ui';
import { useGuardedClose } from '@/hooks/forms';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useReportMutation } from '@/store/profile/api';

const ReportForm = routes.report.input.omit({ subject: true });

const TITLES: Record<ReportSubject['kind'], string> = {
  user: 'Report this person',
  message: 'Report this message',
  shop: 'Report this shop',
};

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'scam', label: 'Scam or fraud' },
  { value: 'abuse', label: 'Abuse or threats' },
  { value: 'spam', label: 'Spam' },
  { value: 'illegal', label: 'Illegal goods' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  /** What is being reported. The sheet is open while there is one. */
  subject: ReportSubject | null;
  onClose: () => void;
}

export function ReportSheet({ subject, onClose }: ReportSheetProps) {
  return subject && <OpenReport subject={subject} onClose={onClose} />;
}

function OpenReport({ subject, onClose }: ReportSheetProps & { subject: ReportSubject }) {
  const toast = useToast();
  const [report] = useReportMutation();
  const form = useServerForm(ReportForm, { reason: undefined, details: '' }, async (values) => {
    await report({ subject, ...values }).unwrap();
    onClose();
    toast.success('Report sent. Thank you.');
  });
  const details = useWatch({ control: form.control, name: 'details' });
  const requestClose = useGuardedClose(Boolean(details), onClose);

  return (
    <Sheet
      visible
      onClose={requestClose}
      title={TITLES[subject.kind]}
      subtitle="They won’t be told who reported them."
      footer={<Button {...form.button('Send report')} />}
    >
      <FormChoiceGroup
        control={form.control}
        name="reason"
        label="What is wrong?"
        options={REASONS}
      />
      <FormTextField control={form.control} name="details" label="Details (optional)" multiline />
      {form.problem ? <Banner tone="late" message={form.problem} /> : null}
    </Sheet>
  );
}
