import { useState } from 'react';
import { PinPad, Stack, TextLink } from '@/components/ui';
import { usePinLock } from '@/hooks/profile/usePinLock';
import { haptics } from '@/services/device';
import { formatTime } from '@/utils/dates';
import { toFailure, type Failure } from '@/utils/errors';

interface PinPromptProps {
  /** The prompt above the dots. */
  title?: string;
  /** Whatever it rejects with is shown, and the pad asks again. */
  onSubmit: (pin: string) => Promise<unknown>;
  /** Opens the way to a new PIN. */
  onForgot: () => void;
}

/** Asks for the account's PIN, and shows a wrong one, the tries left and the lock. */
export function PinPrompt({ title, onSubmit, onForgot }: PinPromptProps) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function submit(pin: string) {
    setFailure(undefined);
    setBusy(true);
    try {
      await onSubmit(pin);
    } catch (thrown) {
      haptics.error();
      setFailure(toFailure(thrown));
    }
    setBusy(false);
  }

  const metLock = failure?.code === 'pin_locked';
  const until = usePinLock(failure);
  const lockMessage =
    until && `Too many wrong PINs. Your PIN is locked until ${formatTime(until)}.`;

  return (
    <Stack align="center">
      <PinPad
        title={title}
        busy={busy}
        disabled={lockMessage !== undefined}
        error={lockMessage ?? (metLock ? undefined : failure?.message)}
        onComplete={(pin) => void submit(pin)}
      />
      <TextLink label="Forgot PIN?" onPress={onForgot} />
    </Stack>
  );
}
