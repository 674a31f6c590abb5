import type { Wallet } from '@zagaye/contract';
import type { ReactNode } from 'react';
import { EmptyState, Header, QueryState, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useGetWalletQuery } from '@/store/wallet';

interface OpenWalletProps {
  /** The header's title while there is no account. */
  title: string;
  /** The screen that needs one. */
  children: (wallet: Wallet) => ReactNode;
}

/** Stands in front of a screen that needs an account, and prompts to verify until there is one. */
export function OpenWallet({ title, children }: OpenWalletProps) {
  const navigation = useAppNavigation();
  const query = useGetWalletQuery();
  if (query.data?.accountNumber) return children(query.data);

  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query}>
        {({ status }) =>
          status === 'none' ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title="Verify to open your account"
              message="You need an account in your own name to pay or be paid. It takes your BVN and date of birth."
              action={{ label: 'Verify now', onPress: () => navigation.navigate('Verification') }}
            />
          ) : (
            <EmptyState
              icon="time-outline"
              title="The bank is opening your account"
              message="We will tell you as soon as it is ready."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
