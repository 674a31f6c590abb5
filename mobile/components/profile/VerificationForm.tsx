import { IdentityDetails, type Verification } from '@zagaye/contract';
import { z } from 'zod';
import { Banner, Button, FormDateField, FormTextField, SectionLabel, Text } from '@/components/ui';
import { useNow } from '@/hooks';
import { useDiscardGuard } from '@/hooks/forms';
import { useServerForm } from '@/hooks/profile/useServerForm';
import { useVerifyIdentityMutation } from '@/store/profile/api';
import { birthField, BVN_FIELD, NIN_FIELD } from './identity-fields';
import { IdentityCard } from './IdentityCard';
import { StepScreen } from './StepScreen';
import { TierCard } from './TierCard';

const orBlank = (number: z.ZodString) =>
  z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(number.optional());

const OPENING = {
  schema: IdentityDetails.extend({ nin: orBlank(IdentityDetails.shape.nin) }),
  heading: 'Open your account',
  message: 'Your BVN opens an account in your own name. Add your NIN too for higher limits.',
};

const RAISING = {
  schema: IdentityDetails.extend({ bvn: orBlank(IdentityDetails.shape.bvn) }),
  heading: 'Raise your limits',
  message: 'Add your NIN to reach Tier 2.',
};

interface VerificationFormProps {
  verification: Verification;
  /** Called once everything that was sent is verified or being checked. */
  onAccepted: () => Promise<unknown>;
}

type Details = z.infer<typeof IdentityDetails>;

export function VerificationForm({ verification, onAccepted }: VerificationFormProps) {
  const now = useNow();
  const needsBvn = verification.tier === 0;
  const { schema, ...words } = needsBvn ? OPENING : RAISING;
  const [verify, { isUninitialized }] = useVerifyIdentityMutation();
  const form = useServerForm<Details, Parameters<typeof verify>[0]>(
    schema,
    { bvn: '', nin: '', dateOfBirth: '' },
    async (details) => {
      await verify(details).unwrap();
      await onAccepted();
    },
  );
  useDiscardGuard(form.isDirty);

  return (
    <StepScreen
      title="Verification"
      {...words}
      problem={form.problem}
      footer={<Button {...form.button('Verify')} />}
    >
      {verification.problem && isUninitialized ? (
        <Banner tone="late" title="Your last try did not pass" message={verification.problem} />
      ) : null}
      <IdentityCard verification={verification} />
      {needsBvn && <FormTextField control={form.control} {...BVN_FIELD} />}
      <FormTextField
        control={form.control}
        {...NIN_FIELD}
        {...(needsBvn && { label: 'NIN (optional)' })}
      />
      <FormDateField control={form.control} {...birthField(now)} />
      <Text variant="footnote" tone="secondary">
        These only prove who you are. They give nobody access to your bank accounts, and Zagaye
        never stores the full numbers.
      </Text>
      <SectionLabel label="What you get" />
      {needsBvn && <TierCard tier={1} current={false} />}
      <TierCard tier={2} current={false} />
    </StepScreen>
  );
}
