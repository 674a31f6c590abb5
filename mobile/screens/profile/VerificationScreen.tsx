import { useState } from 'react';
import { VerificationForm } from '@/components/profile/VerificationForm';
import { VerificationResult } from '@/components/profile/VerificationResult';
import { Header, QueryState, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useGetVerificationQuery } from '@/store/profile/api';

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>) {
  const query = useGetVerificationQuery();
  const verification = query.data;
  // Someone who has just reached tier 1 sees the result. Someone who returns wants the next tier.
  const [awaitsResult, setAwaitsResult] = useState(false);
  if (verification?.status === 'pending' && !awaitsResult) setAwaitsResult(true);

  if (!verification) {
    return (
      <Screen header={<Header title="Verification" />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { status, tier } = verification;
  if (tier === 2 || status === 'pending' || (status === 'verified' && awaitsResult)) {
    return (
      <VerificationResult
        verification={verification}
        onDone={() => navigation.goBack()}
        onAddNin={() => setAwaitsResult(false)}
      />
    );
  }
  return (
    <VerificationForm
      verification={verification}
      onAccepted={() =>
        query
          .refetch()
          .unwrap()
          .then(() => setAwaitsResult(true))
      }
    />
  );
}
