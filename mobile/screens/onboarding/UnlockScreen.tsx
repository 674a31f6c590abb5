import { PinPrompt } from '@/components/profile/PinPrompt';
import { StepScreen } from '@/components/profile/StepScreen';
import { useAppDispatch } from '@/store/hooks';
import { useUnlockMutation } from '@/store/profile/api';
import { signOut } from '@/store/session';
import type { OnboardingProps } from './params';

export function UnlockScreen({ navigation }: OnboardingProps<'Unlock'>) {
  const dispatch = useAppDispatch();
  const [unlock] = useUnlockMutation();
  return (
    <StepScreen
      title="Sign in"
      heading="Welcome back"
      message="Your PIN opens your account here, and signs it out on any other phone."
      onBack={() => dispatch(signOut())}
      keypad={
        <PinPrompt
          onSubmit={(pin) => unlock({ pin }).unwrap()}
          onForgot={() => navigation.navigate('ForgotPin')}
        />
      }
    />
  );
}
