import { formatPhone, routes } from '@zagaye/contract';
import { useState } from 'react';
import { AddressProof } from '@/components/profile/AddressProof';
import { StepScreen } from '@/components/profile/StepScreen';
import { Button, FormPhoneField, useToast } from '@/components/ui';
import { useMe } from '@/hooks';
import { useServerForm } from '@/hooks/profile/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { useChangePhoneMutation, useRequestPhoneCodeMutation } from '@/store/profile/api';

const TITLE = 'Change number';

const numberOtherThan = (current: string) =>
  routes.changePhone.input.pick({ phone: true }).refine(({ phone }) => phone !== current, {
    path: ['phone'],
    message: 'That is already your number.',
  });

export function ChangeNumberScreen({ navigation }: ScreenProps<'ChangeNumber'>) {
  const me = useMe();
  const toast = useToast();
  const [requestCode] = useRequestPhoneCodeMutation();
  const [changePhone] = useChangePhoneMutation();
  const [phone, setPhone] = useState('');
  const form = useServerForm(numberOtherThan(me.phone), { phone: '' }, (values) =>
    setPhone(values.phone),
  );

  async function move(code: string) {
    await changePhone({ phone, code }).unwrap();
    toast.success('Your number was changed.');
    navigation.goBack();
  }

  return (
    <AddressProof
      title={TITLE}
      address={formatPhone(phone)}
      sendCode={(pin) => requestCode({ phone, pin }).unwrap()}
      onCode={move}
      onCancel={() => setPhone('')}
    >
      <StepScreen
        title={TITLE}
        heading="Your new number"
        message={`Your chats, money, shop and circles move with you. ${formatPhone(me.phone)} will no longer open this account.`}
        footer={<Button {...form.button('Continue')} />}
      >
        <FormPhoneField
          control={form.control}
          name="phone"
          label="New phone number"
          autoFocus
          onSubmitEditing={form.submit}
        />
      </StepScreen>
    </AddressProof>
  );
}
