import { ORDER_RULES, type OrderFilter } from '@zagaye/contract';
import { useState } from 'react';
import { TodayCard } from '@/components/takings';
import { EmptyState, FilterPills } from '@/components/ui';
import { useGetMyShopQuery } from '@/store/market';
import { useCountOrdersQuery } from '@/store/orders/api';
import { OrderList } from './OrderList';

const QUEUES: { value: OrderFilter | undefined; label: string; empty: string }[] = [
  { value: 'paid', label: 'To ship', empty: 'Nothing to ship' },
  { value: 'pending', label: 'Unpaid', empty: 'No unpaid orders' },
  { value: 'refund_asked', label: 'Refund asked', empty: 'No refunds to answer' },
  { value: 'shipped', label: 'Shipped', empty: 'Nothing on its way' },
  { value: 'completed', label: 'Completed', empty: 'No completed orders' },
  { value: 'cancelled', label: 'Cancelled', empty: 'No cancelled orders' },
  { value: 'refunded', label: 'Refunded', empty: 'No refunded orders' },
  { value: undefined, label: 'All', empty: 'No orders yet' },
];

const withCount = (label: string, count = 0) =>
  count < ORDER_RULES.countUpTo ? { label, count } : { label: `${label} · ${count - 1}+` };

interface SellingPaneProps {
  search?: string;
  /** Leads to My Shop. */
  onOpenShop?: () => void;
}

export function SellingPane({ search, onOpenShop }: SellingPaneProps) {
  const [filter, setFilter] = useState<OrderFilter | undefined>('paid');
  const { data: shop } = useGetMyShopQuery();
  const { data: counts } = useCountOrdersQuery({ role: 'selling' });

  if (shop === null) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="Start selling"
        message="Open a shop, and your orders and takings will show here."
        action={onOpenShop && { label: 'Open your shop', onPress: onOpenShop }}
      />
    );
  }

  const options = QUEUES.filter(
    ({ value }) => value !== 'refund_asked' || value === filter || counts?.refund_asked,
  ).map(({ value, label }) => ({ value, ...withCount(label, value && counts?.[value]) }));

  return (
    <>
      {!search && (
        <>
          <TodayCard />
          <FilterPills
            label="Orders to show"
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
      <OrderList
        side="selling"
        filter={filter}
        search={search}
        empty={
          <EmptyState
            icon="cube-outline"
            title={QUEUES.find(({ value }) => value === filter)!.empty}
            message="Customers order with the Shop button in your chat, or you can make the order for them there."
          />
        }
      />
    </>
  );
}
