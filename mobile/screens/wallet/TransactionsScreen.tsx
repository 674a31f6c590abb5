import { useState } from 'react';
import { OfflineNotice, PagedList } from '@/components/shell';
import { EmptyState, FilterPills, Header, Screen } from '@/components/ui';
import { PaymentRow } from '@/components/wallet/PaymentRow';
import { useNow } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { useListPaymentsInfiniteQuery } from '@/store/wallet';

const TYPES = [
  { value: '', label: 'All' },
  { value: 'transfer', label: 'Transfers' },
  { value: 'order', label: 'Orders' },
  { value: 'ajo_contribution,ajo_payout', label: 'Circles' },
  { value: 'funding', label: 'Added' },
  { value: 'withdrawal', label: 'Withdrawals' },
  { value: 'refund', label: 'Refunds' },
  { value: 'room_fee', label: 'Rooms' },
  { value: 'charge', label: 'Charges' },
];

export function TransactionsScreen({ navigation }: ScreenProps<'Transactions'>) {
  const now = useNow();
  const [purpose, setPurpose] = useState('');
  const query = useListPaymentsInfiniteQuery(purpose ? { purpose } : {});

  return (
    <Screen
      header={
        <>
          <Header title="Transactions" />
          <OfflineNotice query={query} />
          <FilterPills label="Type" options={TYPES} value={purpose} onChange={setPurpose} />
        </>
      }
    >
      <PagedList
        key={purpose}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaymentRow payment={item} now={now} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No transactions yet"
            message={
              purpose ? 'You have none of this type.' : 'Every payment in and out will show here.'
            }
            action={
              purpose
                ? { label: 'Show all', onPress: () => setPurpose('') }
                : { label: 'Add money', onPress: () => navigation.navigate('AddMoney') }
            }
          />
        }
      />
    </Screen>
  );
}
