import type { Notice } from '@zagaye/contract';
import { useState } from 'react';

/**
 * Returns the IDs to mark as new. The screen marks notices read as it opens, so an ID stays in the
 * result until unmount, even after a refetch reports it as read.
 */
export function useNewNoticeIds(notices: Notice[], fetchedAt: number | undefined) {
  const [fetchedAtOnMount] = useState(fetchedAt);
  const [retainedIds, setRetainedIds] = useState(new Set<string>());
  const unreadIds = notices.filter((notice) => !notice.read).map((notice) => notice.id);
  const newIds = new Set([...retainedIds, ...unreadIds]);

  // The cache still has the previous visit's notices as unread, so those are not retained.
  const isFetchedSinceMount = fetchedAt !== fetchedAtOnMount;
  if (isFetchedSinceMount && newIds.size > retainedIds.size) setRetainedIds(newIds);
  return newIds;
}
