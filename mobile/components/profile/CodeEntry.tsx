import { SECOND_MS } from '@zagaye/contract';
import { useEffect, useState } from 'react';
import { useController, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, CodeField, Stack, Text, useToast } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { errorText } from '@/utils/errors';

// A number gets few codes an hour, so impatient taps must not use them up.
const RESEND_WAIT_SECONDS = 30;

interface CodeEntryProps<Values extends { code: string }, Checked> {
  /** A form with a `code` field. */
  form: Pick<UseFormReturn<Values, unknown, Checked>, 'control' | 'resetField'>;
  /** Called when the last digit arrives. */
  onComplete?: () => void;
  onResend: () => Promise<unknown>;
}

/** The boxes for a code that has just been sent, and the way to ask for another. */
export function CodeEntry<Values extends { code: string }, Checked>({
  form: { control, resetField },
  onComplete,
  onResend,
}: CodeEntryProps<Values, Checked>) {
  const styles = useStyles(createStyles);
  const toast = useToast();
  const name = 'code' as FieldPath<Values>;
  const { field, fieldState } = useController({ control, name });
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
      resetField(name);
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
      {waiting ? (
        <Text variant="subhead" tone="secondary" align="center" style={styles.wait}>
          You can ask for a new code in {wait}s
        </Text>
      ) : (
        <Button
          small
          variant="ghost"
          label="Send a new code"
          busy={sending}
          onPress={() => void resend()}
        />
      )}
    </Stack>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ wait: { paddingVertical: spacing.md } });
