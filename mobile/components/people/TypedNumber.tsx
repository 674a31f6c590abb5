import { skipToken } from '@reduxjs/toolkit/query/react';
import { NIGERIAN_NUMBER_NEEDED, type Person } from '@zagaye/contract';
import type { ReactNode } from 'react';
import { Banner, Spinner } from '@/components/ui';
import { useMe } from '@/hooks';
import { useLookUpNumberQuery } from '@/store/chats/api';
import { toFailure } from '@/utils/errors';

interface TypedNumberProps {
  /** In E.164, or null if what was typed is no Nigerian mobile number. */
  phone: string | null;
  excludeIds: string[];
  /** Draws whoever has the number. */
  children: (person: Person, phone: string) => ReactNode;
}

export function TypedNumber({ phone, excludeIds, children }: TypedNumberProps) {
  const me = useMe();
  const {
    currentData: person,
    error,
    isFetching,
    refetch,
  } = useLookUpNumberQuery(phone ? { phone } : skipToken);

  if (!phone) return <Banner tone="late" message={NIGERIAN_NUMBER_NEEDED} />;
  if (person?.id === me.id) return <Banner tone="neutral" message="That is your own number." />;
  if (person && excludeIds.includes(person.id)) {
    return <Banner tone="neutral" message={`${person.displayName} has already been added.`} />;
  }
  if (person) return children(person, phone);
  if (!error || isFetching) return <Spinner label="Looking up the number" />;

  const { code, message } = toFailure(error);
  if (code === 'not_found') return <Banner tone="neutral" message={message} />;
  return <Banner tone="late" message={message} action={{ label: 'Try again', onPress: refetch }} />;
}
