import { routes } from '@zagaye/contract';
import { Button } from '@/components/ui';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { CodeEntry } from './CodeEntry';
import { StepScreen, type StepScreenProps } from './StepScreen';

const CodeForm = routes.verifyCode.input.pick({ code: true });

interface CodeStepProps extends Pick<
  StepScreenProps,
  'title' | 'message' | 'progress' | 'onBack' | 'children'
> {
  /** Called as soon as the code is complete. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function CodeStep({ onSubmit, onResend, children, ...step }: CodeStepProps) {
  const form = useServerForm(CodeForm, { code: '' }, ({ code }) => onSubmit(code));
  return (
    <StepScreen
      {...step}
      heading="Enter your code"
      problem={form.problem}
      footer={<Button {...form.button('Continue')} />}
    >
      <CodeEntry form={form} onComplete={form.submit} onResend={onResend} />
      {children}
    </StepScreen>
  );
}
