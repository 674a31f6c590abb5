import { formatNaira, type Bid } from '@zagaye/contract';
import { PersonAvatar } from '@/components/shell';
import { ListRow, Text } from '@/components/ui';
import { useMe } from '@/hooks';
import { formatDateTime } from '@/utils/dates';

export function BidRow({ bid }: { bid: Bid }) {
  const me = useMe();
  return (
    <ListRow
      leading={<PersonAvatar person={bid.bidder} />}
      title={bid.bidderId === me.id ? 'You' : bid.bidder.displayName}
      subtitle={formatDateTime(bid.at)}
      trailing={<Text variant="headline">{formatNaira(bid.amountKobo)}</Text>}
    />
  );
}
