import type { Verification } from '@zagaye/contract';
import { Button, Header, IconDisc, Screen, Stack, Text } from '@/components/ui';
import { IdentityCard } from './IdentityCard';
import { TierCard } from './TierCard';

const CHECKING = {
  icon: 'time-outline',
  tone: 'due',
  heading: 'We’re checking your details',
  message: 'You don’t have to wait here. We’ll tell you when it’s done.',
} as const;

const VERIFIED = {
  icon: 'checkmark',
  tone: 'paid',
  heading: 'You’re verified',
  message: 'People who pay you will see your verified name.',
} as const;

interface VerificationResultProps {
  /** One that is verified or pending. */
  verification: Verification;
  onDone: () => void;
  /** Offered at tier 1. */
  onAddNin: () => void;
}

export function VerificationResult({ verification, onDone, onAddNin }: VerificationResultProps) {
  const { status, tier } = verification;
  const { icon, tone, heading, message } = status === 'pending' ? CHECKING : VERIFIED;
  return (
    <Screen
      scroll
      header={<Header title="Verification" />}
      footer={
        <>
          {status === 'verified' && tier === 1 && (
            <Button variant="secondary" label="Add NIN for Tier 2" onPress={onAddNin} />
          )}
          <Button label="Done" onPress={onDone} />
        </>
      }
    >
      <Stack align="center" gap="sm" aria-live="polite">
        <IconDisc icon={icon} tone={tone} size="xl" />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {heading}
        </Text>
        <Text variant="subhead" tone="secondary" align="center">
          {message}
        </Text>
      </Stack>
      <IdentityCard verification={verification} />
      {tier !== 0 && <TierCard tier={tier} current />}
    </Screen>
  );
}
