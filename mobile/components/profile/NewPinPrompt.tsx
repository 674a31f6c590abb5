import { useState } from 'react';
import { PinPad } from '@/components/ui';
import { haptics } from '@/services/device';
import { errorText } from '@/utils/errors';

interface NewPinPromptProps {
  /** Gets a PIN that was entered twice alike. If it rejects, the pad says why and starts over. */
  onChosen: (pin: string) => Promise<unknown>;
}

export function NewPinPrompt({ onChosen }: NewPinPromptProps) {
  const [first, setFirst] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function enter(pin: string) {
    setError(undefined);
    setFirst(first ? undefined : pin);
    if (!first) return;
    if (pin !== first) {
      haptics.error();
      return setError('Those PINs don’t match. Start again.');
    }
    setBusy(true);
    await onChosen(pin).catch((thrown) => setError(errorText(thrown)));
    setBusy(false);
  }

  return (
    <PinPad
      title={first || busy ? 'Enter it again' : 'Enter a new 4-digit PIN'}
      busy={busy}
      error={error}
      onComplete={(pin) => void enter(pin)}
    />
  );
}
