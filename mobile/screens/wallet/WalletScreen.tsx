import { OfflineNotice, TabHeader } from '@/components/shell';
import { QueryState, RoundAction, Row, Screen, SectionLabel, Stack, Text } from '@/components/ui';
import { AccountCard } from '@/components/wallet/AccountCard';
import { Balance } from '@/components/wallet/Balance';
import { LimitsCard } from '@/components/wallet/LimitsCard';
import { PaymentRow } from '@/components/wallet/PaymentRow';
import { WalletAlerts } from '@/components/wallet/WalletAlerts';
import { useNow, useOnline, useRefresh } from '@/hooks';
import type { TabProps } from '@/navigation/types';
import { itemsOf } from '@/store/pages';
import { useGetWalletQuery, useListPaymentsInfiniteQuery } from '@/store/wallet';

const RECENT_ROWS = 5;

export function WalletScreen({ navigation }: TabProps<'Wallet'>) {
  const online = useOnline();
  const now = useNow();
  const query = useGetWalletQuery();
  const history = useListPaymentsInfiniteQuery({});
  const recent = itemsOf(history.data).slice(0, RECENT_ROWS);
  const refresh = useRefresh({ refetch: () => Promise.all([query.refetch(), history.refetch()]) });

  return (
    <Screen
      scroll
      {...refresh}
      header={
        <>
          <TabHeader title="Wallet" />
          <OfflineNotice query={query} />
        </>
      }
    >
      <QueryState query={query}>
        {(wallet) => (
          <>
            <Balance balanceKobo={wallet.balanceKobo} />
            {online ? null : (
              <Text variant="footnote" tone="secondary" align="center">
                Payments are off until you are back online.
              </Text>
            )}
            <Row gap="xs" align="flex-start">
              <RoundAction
                icon="arrow-up"
                label="Send"
                disabled={!online}
                onPress={() => navigation.navigate('Send')}
              />
              <RoundAction
                icon="add"
                label="Add money"
                onPress={() => navigation.navigate('AddMoney')}
              />
              <RoundAction
                icon="business-outline"
                label="Withdraw"
                disabled={!online}
                onPress={() => navigation.navigate('Withdraw')}
              />
              <RoundAction
                icon="receipt-outline"
                label="Transactions"
                onPress={() => navigation.navigate('Transactions')}
              />
            </Row>
            <WalletAlerts wallet={wallet} />
            <AccountCard wallet={wallet} />
            {wallet.tier > 0 && <LimitsCard wallet={wallet} />}
            {recent.length > 0 && (
              <Stack>
                <SectionLabel label="Recent" />
                {recent.map((payment) => (
                  <PaymentRow key={payment.id} payment={payment} now={now} />
                ))}
              </Stack>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
