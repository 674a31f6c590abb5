import { SECOND_MS } from '@zagaye/contract';
import { useEffect, useState } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { Button, CodeField, Stack, useToast } from '@/components/ui';
import { errorText } from '@/utils/errors';

// A number gets few codes an hour, so impatient taps must not use them up.
const RESEND_WAIT_SECONDS = 30;

interface CodeEntryProps<Values extends { code: string }, Checked> {
  /** Of a form with a `code` field. */
  control: Control<Values, unknown, Checked>;
  /** Called when the last digit arrives. */
  onComplete?: () => void;
  onResend: () => Promise<unknown>;
}

/** The boxes for a code that has just been sent, and the way to ask for another. */
export function CodeEntry<Values extends { code: string }, Checked>({
  control,
  onComplete,
  onResend,
}: CodeEntryProps<Values, Checked>) {
  const toast = useToast();
  const { field, fieldState } = useController({ control, name: 'code' as FieldPath<Values> });
  const [wait, setWait] = useState(RESEND_WAIT_SECONDS);
  const [sending, setSending] = useState(false);

  const waiting = wait > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setWait((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(timer);
  }, [waiting]);

  async function resend() {
    setSending(true);
    try {
      await onResend();
      field.onChange('');
      setWait(RESEND_WAIT_SECONDS);
      toast.success('We sent a new code.');
    } catch (thrown) {
      toast.error(errorText(thrown));
    }
    setSending(false);
  }

  return (
    <Stack gap="xs">
      <CodeField
        label="6-digit code"
        value={field.value}
        onChangeText={field.onChange}
        onComplete={onComplete}
        error={fieldState.error?.message}
        autoFocus
      />
      <Button
        small
        variant="ghost"
        label={waiting ? `Send a new code in ${wait}s` : 'Send a new code'}
        disabled={waiting}
        busy={sending}
        onPress={() => void resend()}
      />
    </Stack>
  );
}
