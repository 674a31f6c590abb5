import { routes } from '@zagaye/contract';
import { Welcome } from '@/components/profile/Welcome';
import { Banner, Button, FormPhoneField, Screen } from '@/components/ui';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useAppSelector } from '@/store/hooks';
import { useRequestCodeMutation } from '@/store/profile/api';
import { selectEndedReason } from '@/store/session';
import type { OnboardingProps } from './params';

export function WelcomeScreen({ navigation }: OnboardingProps<'Welcome'>) {
  const endedReason = useAppSelector(selectEndedReason);
  const [requestCode] = useRequestCodeMutation();
  const form = useServerForm(routes.requestCode.input, { phone: '' }, async ({ phone }) => {
    await requestCode({ phone }).unwrap();
    navigation.navigate('Code', { phone });
  });

  return (
    <Screen
      scroll
      footer={
        <>
          {form.problem ? <Banner tone="late" message={form.problem} /> : null}
          <Button {...form.button('Send code')} />
        </>
      }
    >
      <Welcome brief={Boolean(endedReason ?? form.problem)} />
      {endedReason ? <Banner message={endedReason} /> : null}
      <FormPhoneField
        control={form.control}
        name="phone"
        label="Phone number"
        hint="We’ll send a code to sign up or sign in."
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
