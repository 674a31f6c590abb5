import { StepScreen } from '@/components/profile/StepScreen';
import { Button, FormTextField } from '@/components/ui';
import { useNameForm } from '@/hooks/profile/useNameForm';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session';
import { progressAt } from './params';

export function NameScreen() {
  const dispatch = useAppDispatch();
  const form = useNameForm('');
  return (
    <StepScreen
      title="Sign up"
      heading="What’s your name?"
      message="People see it in chats, rooms and circles. You can change it later."
      progress={progressAt('Name')}
      onBack={null}
      problem={form.problem}
      footer={<Button {...form.button('Continue')} />}
    >
      <FormTextField {...form.field} />
      <Button
        small
        variant="ghost"
        label="Use another number"
        onPress={() => dispatch(signOut())}
      />
    </StepScreen>
  );
}
