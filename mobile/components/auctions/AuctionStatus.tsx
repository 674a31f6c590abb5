import { AUCTION_RULES, SECOND_MS, type Auction } from '@zagaye/contract';
import { Pill } from '@/components/ui';
import { useNow, useOnline } from '@/hooks';
import { formatDay, formatTimeLeft } from '@/utils/dates';

const OUTCOMES = {
  ended: { label: 'Awaiting payment', tone: 'due' },
  paid: { label: 'Sold', tone: 'paid' },
  unsold: { label: 'Unsold', tone: 'neutral' },
} as const;

/** The time left, or the outcome. */
export function AuctionStatus({ auction: { state, endsAt } }: { auction: Auction }) {
  const online = useOnline();
  if (state !== 'live') return <Pill {...OUTCOMES[state]} />;
  // Offline, neither the server's time nor an extension is known.
  return online ? (
    <Countdown endsAt={endsAt} />
  ) : (
    <Pill tone="neutral" label={`Ends ${formatDay(endsAt, 'd MMM')}`} />
  );
}

/** Apart from the rest, so that nothing else is drawn again each second. */
function Countdown({ endsAt }: Pick<Auction, 'endsAt'>) {
  const now = useNow(SECOND_MS);
  const leftMs = Date.parse(endsAt) - now.getTime();
  // Only the server knows whether a last bid extended it.
  if (leftMs <= 0) return <Pill label="Closing" tone="neutral" />;
  return (
    <Pill
      icon="time-outline"
      label={`${formatTimeLeft(endsAt, now)} left`}
      tone={leftMs <= AUCTION_RULES.extensionMs ? 'late' : 'accent'}
    />
  );
}
