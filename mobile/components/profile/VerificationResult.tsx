import type { Verification } from '@zagaye/contract';
import { Button, Header, Screen } from '@/components/ui';
import { IdentityCard } from './IdentityCard';
import { Outcome } from './Outcome';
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
      <Outcome {...(status === 'pending' ? CHECKING : VERIFIED)} />
      <IdentityCard verification={verification} />
      <TierCard tier={tier || 1} current={tier > 0} />
    </Screen>
  );
}
