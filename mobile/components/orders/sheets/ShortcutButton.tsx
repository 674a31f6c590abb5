import { useTransition } from 'react';
import { Button, useToast } from '@/components/ui';
import { errorText } from '@/utils/errors';

interface ShortcutButtonProps {
  label: string;
  send: () => Promise<unknown>;
}

/** Answers a sheet without its form. */
export function ShortcutButton({ label, send }: ShortcutButtonProps) {
  const toast = useToast();
  const [busy, start] = useTransition();
  const press = () =>
    start(async () => {
      await send().catch((error: unknown) => toast.error(errorText(error)));
    });
  return <Button small variant="ghost" label={label} busy={busy} onPress={press} />;
}
