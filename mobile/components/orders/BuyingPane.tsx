import type { OrderFilter } from '@zagaye/contract';
import { useState } from 'react';
import { EmptyState, FilterPills } from '@/components/ui';
import { OrderList } from './OrderList';

const FILTERS: { value: OrderFilter | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'pending', label: 'To pay' },
  { value: 'paid', label: 'Paid' },
  { value: 'shipped', label: 'Shipped' },
  { value: 'completed', label: 'Completed' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'refunded', label: 'Refunded' },
];

interface BuyingPaneProps {
  search?: string;
  /** Leads to the shops. */
  onBrowse?: () => void;
}

export function BuyingPane({ search, onBrowse }: BuyingPaneProps) {
  const [filter, setFilter] = useState<OrderFilter>();
  return (
    <>
      {!search && (
        <FilterPills label="Orders to show" options={FILTERS} value={filter} onChange={setFilter} />
      )}
      <OrderList
        side="buying"
        filter={filter}
        search={search}
        empty={
          <EmptyState
            icon="bag-handle-outline"
            title={filter ? 'No orders here' : 'No orders yet'}
            message="Find a shop, or tap Shop in a chat with a seller."
            action={onBrowse && { label: 'Browse shops', onPress: onBrowse }}
          />
        }
      />
    </>
  );
}
