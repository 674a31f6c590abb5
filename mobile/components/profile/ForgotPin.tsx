import { PIN_RULES } from '@zagaye/contract';
import { useState } from 'react';
import { useToast } from '@/components/ui';
import { useRequestPinResetMutation } from '@/store/profile/api';
import { NewPinPrompt } from './NewPinPrompt';
import { PinResetProof, type PinReset } from './PinResetProof';
import { StepScreen } from './StepScreen';

/**
 * Serves both a sign-in and a signed-in user. The new PIN comes first, so that the code is fresh
 * and a slip in it can be mended on the spot.
 */
export function ForgotPin({ onDone }: { onDone?: () => void }) {
  const toast = useToast();
  const [requestCode] = useRequestPinResetMutation();
  const [reset, setReset] = useState<PinReset>();

  function finish() {
    toast.success('Your PIN was reset.');
    onDone?.();
  }

  if (reset) return <PinResetProof reset={reset} onReset={finish} />;
  return (
    <StepScreen
      title="Forgot PIN"
      heading="Choose a new PIN"
      message={`Next, we’ll check that it’s you. To keep your money safe, you can’t send any for ${PIN_RULES.resetPauseHours} hours afterwards.`}
      progress={{ step: 1, total: 2 }}
      keypad={
        <NewPinPrompt
          onChosen={async (pin) => setReset({ pin, ...(await requestCode().unwrap()) })}
        />
      }
    />
  );
}
