import { routes, type Reply } from '@zagaye/contract';
import { Button, FormDateField, FormTextField } from '@/components/ui';
import { useNow } from '@/hooks';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useRequestPinResetMutation, useResetPinMutation } from '@/store/profile/api';
import { CodeEntry } from './CodeEntry';
import { CodeStep } from './CodeStep';
import { birthField, BVN_FIELD } from './identity-fields';
import { StepScreen } from './StepScreen';

const ProofForm = routes.resetPin.input.omit({ pin: true }).required();

export interface PinReset extends Reply<typeof routes.requestPinReset> {
  /** The PIN that the account will get. */
  pin: string;
}

interface PinResetProofProps {
  reset: PinReset;
  onReset: () => void;
}

/** The second step of Forgot PIN: the code and, on a verified account, the BVN and date of birth. */
export function PinResetProof({
  reset: { pin, sentBy, needsIdentity },
  onReset,
}: PinResetProofProps) {
  const now = useNow();
  const [requestCode] = useRequestPinResetMutation();
  const [resetPin] = useResetPinMutation();
  const resend = () => requestCode().unwrap();
  const prove = (proof: { code: string }) =>
    resetPin({ ...proof, pin })
      .unwrap()
      .then(onReset);
  const form = useServerForm(ProofForm, { code: '', bvn: '', dateOfBirth: '' }, prove);

  const step = {
    title: 'Forgot PIN',
    progress: { step: 2, total: 2 },
    message: `We sent a new code to your ${sentBy === 'email' ? 'e-mail address' : 'phone'}.`,
  };
  if (!needsIdentity)
    return <CodeStep {...step} onSubmit={(code) => prove({ code })} onResend={resend} />;
  return (
    <StepScreen
      {...step}
      heading="Confirm it’s you"
      problem={form.problem}
      footer={<Button {...form.button('Reset PIN')} />}
    >
      <CodeEntry form={form} onResend={resend} />
      <FormTextField control={form.control} {...BVN_FIELD} />
      <FormDateField control={form.control} {...birthField(now)} />
    </StepScreen>
  );
}
