import { OfflineStrip } from '@/components/ui';
import { useServices } from '@/context/services';
import { useNow, useOnline } from '@/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectSavedReply, type QueryIdentity } from '@/store/persistence/saved-replies';
import { daysUntil, formatDateTime, formatTime } from '@/utils/dates';

interface OfflineNoticeProps {
  /** The result of the screen's main query, whose age the strip then gives. */
  query?: QueryIdentity & { fulfilledTimeStamp?: number };
}

/** Draws nothing while the server can be reached. */
export function OfflineNotice({ query = {} }: OfflineNoticeProps) {
  const { clock } = useServices();
  const online = useOnline();
  const now = useNow();
  const savedAt = useAppSelector((state) => selectSavedReply(state, query)?.fetchedAt);
  if (online) return null;

  const fetchedAt = savedAt ?? query.fulfilledTimeStamp;
  if (!fetchedAt) return <OfflineStrip />;
  const asOf = clock.fromPhoneTime(fetchedAt);
  const format = daysUntil(asOf, now) === 0 ? formatTime : formatDateTime;
  return <OfflineStrip asOf={format(asOf)} />;
}
