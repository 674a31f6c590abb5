import { SECOND_MS } from '@zagaye/contract';
import { useState } from 'react';
import { PinPad, Stack, TextLink } from '@/components/ui';
import { useNow } from '@/hooks';
import { haptics } from '@/services/device';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import { formatTime } from '@/utils/dates';
import { toFailure, type Failure } from '@/utils/errors';

const LOCK_CHECK_MS = 5 * SECOND_MS;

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
  const now = useNow(LOCK_CHECK_MS);
  const knownLock = useAppSelector(selectUser)?.pinLockedUntil;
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
  const until = metLock ? failure.until : knownLock;
  const lockMessage =
    until && new Date(until) > now
      ? `Too many wrong PINs. Your PIN is locked until ${formatTime(until)}.`
      : undefined;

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
