import { routes } from '@zagaye/contract';
import { useState } from 'react';
import { AddressProof } from '@/components/profile/AddressProof';
import { EmailSettings } from '@/components/profile/EmailSettings';
import { StepScreen } from '@/components/profile/StepScreen';
import { Button, FormTextField } from '@/components/ui';
import { useMe } from '@/hooks';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useRequestEmailCodeMutation, useSaveEmailMutation } from '@/store/profile/api';

const TITLE = 'E-mail for codes';
const EmailForm = routes.saveEmail.input.pick({ email: true });

export function EmailScreen() {
  const { email } = useMe();
  const [replacing, setReplacing] = useState(false);
  if (replacing) return <NewEmail onLeave={() => setReplacing(false)} />;
  return email ? <EmailSettings onReplace={() => setReplacing(true)} /> : <NewEmail />;
}

function NewEmail({ onLeave }: { onLeave?: () => void }) {
  const [requestCode] = useRequestEmailCodeMutation();
  const [saveEmail] = useSaveEmailMutation();
  const [email, setEmail] = useState('');
  const form = useServerForm(EmailForm, { email: '' }, (values) => setEmail(values.email));

  return (
    <AddressProof
      title={TITLE}
      address={email}
      sendCode={(pin) => requestCode({ email, pin }).unwrap()}
      onCode={(code) => saveEmail({ email, code }).unwrap().then(onLeave)}
      onCancel={() => setEmail('')}
    >
      <StepScreen
        title={TITLE}
        heading="Add your e-mail"
        message="You can then get your codes there instead of by SMS, which helps when texts are slow."
        onBack={onLeave}
        footer={<Button {...form.button('Continue')} />}
      >
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail address"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={form.submit}
        />
      </StepScreen>
    </AddressProof>
  );
}
