import { formatNaira, type Order, type OrderParty } from '@zagaye/contract';
import { PersonAvatar } from '@/components/shell';
import { Photo } from '@/components/media';
import { ListRow, Pill, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { daysUntil, formatRecent } from '@/utils/dates';
import { countItems, otherSideOf, getOrderStatus } from './wording';

interface OrderRowProps {
  order: Order;
  party: OrderParty;
  now: Date;
}

export function OrderRow({ order, party, now }: OrderRowProps) {
  const navigation = useAppNavigation();
  const facts = [
    `#${order.number}`,
    countItems(order.lines),
    daysUntil(order.createdAt, now) < 0 && formatRecent(order.createdAt, now),
    party === 'seller' && (order.fulfilment === 'pickup' ? 'Pickup' : order.deliverTo?.landmark),
  ];
  return (
    <ListRow
      title={otherSideOf(order, party)}
      subtitle={facts.filter(Boolean).join(' · ')}
      subtitleLines={2}
      leading={
        party === 'seller' ? (
          <PersonAvatar person={order.buyer} />
        ) : (
          <Photo url={order.lines[0]?.photoUrl ?? null} size="sm" />
        )
      }
      trailing={
        <>
          <Text variant="headline">{formatNaira(order.totalKobo)}</Text>
          <Pill {...getOrderStatus(order, { compact: true })} />
        </>
      }
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
}
