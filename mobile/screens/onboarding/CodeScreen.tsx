import { formatPhone } from '@zagaye/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { CodeStep } from '@/components/profile/CodeStep';
import { SentTo } from '@/components/profile/SentTo';
import { Text } from '@/components/ui';
import { useAppDispatch } from '@/store/hooks';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/store/profile/api';
import { beginSession } from '@/store/session';
import { progressAt, type OnboardingProps } from './params';

export function CodeScreen({ route }: OnboardingProps<'Code'>) {
  const { phone } = route.params;
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  // Lets a retry reuse the code if the first reply is lost.
  const [clientId] = useState(randomUUID);

  async function signIn(code: string) {
    await dispatch(beginSession(await verifyCode({ phone, code, clientId }).unwrap()));
  }

  return (
    <CodeStep
      title="Your number"
      message={<SentTo address={formatPhone(phone)} />}
      progress={progressAt('Code')}
      onSubmit={signIn}
      onResend={() => requestCode({ phone }).unwrap()}
    >
      <Text variant="footnote" tone="secondary" align="center">
        If you chose e-mail for your codes, look in your inbox.
      </Text>
    </CodeStep>
  );
}
