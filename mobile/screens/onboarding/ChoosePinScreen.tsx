import { NewPinPrompt } from '@/components/profile/NewPinPrompt';
import { StepScreen } from '@/components/profile/StepScreen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useSetPinMutation } from '@/store/profile/api';
import { selectUser, userChanged } from '@/store/session';
import { progressAt } from './params';

export function ChoosePinScreen() {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [setPin] = useSetPinMutation();

  async function finishSignUp(pin: string) {
    await setPin({ pin }).unwrap();
    if (user) dispatch(userChanged({ ...user, hasPin: true }));
  }

  return (
    <StepScreen
      title="Sign up"
      heading="Choose a PIN"
      message="You’ll enter it for every payment. Never tell it to anyone, not even Zagaye."
      progress={progressAt('ChoosePin')}
      onBack={null}
      keypad={<NewPinPrompt onChosen={finishSignUp} />}
    />
  );
}
