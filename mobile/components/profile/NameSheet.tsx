import { Sheet } from '@/components/shared';
import { Banner, Button, FormTextField } from '@/components/ui';
import { useMe } from '@/hooks';
import { useGuardedClose } from '@/hooks/forms';
import { useNameForm } from '@/hooks/profile/useNameForm';

/** Open for as long as it is mounted, so that each edit starts from the saved name. */
export function NameSheet({ onClose }: { onClose: () => void }) {
  const form = useNameForm(useMe().displayName, onClose);
  const requestClose = useGuardedClose(form.isDirty, onClose);
  return (
    <Sheet
      visible
      onClose={requestClose}
      title="Your name"
      footer={<Button {...form.button('Save')} />}
    >
      <FormTextField {...form.field} hint="Payments also show the name on your BVN." />
      {form.problem ? <Banner tone="late" message={form.problem} /> : null}
    </Sheet>
  );
}
