import { useState } from 'react';
import { NewPinPrompt } from '@/components/profile/NewPinPrompt';
import { PinPrompt } from '@/components/profile/PinPrompt';
import { StepScreen } from '@/components/profile/StepScreen';
import { Banner, useToast } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useSetPinMutation, useUnlockMutation } from '@/store/profile/api';
import { errorText, isOutcomeUnknown } from '@/utils/errors';

const UNCONFIRMED = 'We couldn’t confirm the change. If your old PIN is refused, use the new one.';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const toast = useToast();
  const [unlock] = useUnlockMutation();
  const [setPin] = useSetPinMutation();
  const [currentPin, setCurrentPin] = useState<string>();
  const [problem, setProblem] = useState<string>();

  // Unlocking an open session checks the PIN, so a wrong one is caught before the new one is typed.
  async function check(pin: string) {
    await unlock({ pin }).unwrap();
    setCurrentPin(pin);
  }

  async function change(pin: string) {
    const { error } = await setPin({ pin, currentPin });
    if (error) {
      // The change may have gone through, and then sending the old PIN again would cost a try.
      setCurrentPin(undefined);
      return setProblem(isOutcomeUnknown(error) ? UNCONFIRMED : errorText(error));
    }
    toast.success('Your PIN was changed.');
    navigation.goBack();
  }

  return currentPin ? (
    <StepScreen
      title="Change PIN"
      heading="Choose a new PIN"
      message="Avoid one that others could guess, such as your year of birth."
      progress={{ step: 2, total: 2 }}
      keypad={<NewPinPrompt onChosen={change} />}
    />
  ) : (
    <StepScreen
      title="Change PIN"
      heading="Confirm it’s you"
      message="Start with the PIN that you use now."
      progress={{ step: 1, total: 2 }}
      keypad={
        <PinPrompt
          title="Enter your current PIN"
          onSubmit={check}
          onForgot={() => navigation.replace('ForgotPin')}
        />
      }
    >
      {problem ? <Banner tone="late" message={problem} /> : null}
    </StepScreen>
  );
}
