import type { OrderFilter, OrderRole } from '@zagaye/contract';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/shell';
import { EmptyState } from '@/components/ui';
import { useNow } from '@/hooks';
import { useListOrdersInfiniteQuery } from '@/store/orders/api';
import { OrderRow } from './OrderRow';

interface OrderListProps {
  side: OrderRole;
  filter?: OrderFilter;
  /** A search looks through every order, whatever the filter. */
  search?: string;
  empty: ReactElement;
}

export function OrderList({ side: role, filter, search, empty }: OrderListProps) {
  const now = useNow();
  const query = useListOrdersInfiniteQuery(search ? { role, search } : { role, state: filter });
  const party = role === 'buying' ? 'buyer' : 'seller';
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title="No orders found"
      message={`Try the order's number or the ${role === 'buying' ? 'shop' : 'buyer'}'s name.`}
    />
  );
  return (
    <PagedList
      key={filter}
      query={query}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => <OrderRow order={item} party={party} now={now} />}
      empty={search ? noMatch : empty}
    />
  );
}
