import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { OfflineNotice, PagedList } from '@/components/shell';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useNow, useOnline } from '@/hooks';
import { useNewNoticeIds } from '@/hooks/notices/useNewNoticeIds';
import { useOpenLink } from '@/navigation/useOpenLink';
import { useListNoticesInfiniteQuery, useMarkNoticesReadMutation } from '@/store/notices';
import { itemsOf } from '@/store/pages';

export function NoticesScreen() {
  const notices = useListNoticesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [markRead] = useMarkNoticesReadMutation();
  const openLink = useOpenLink();
  const now = useNow();
  const online = useOnline();
  const focused = useIsFocused();

  const newIds = useNewNoticeIds(itemsOf(notices.data), notices.fulfilledTimeStamp);
  const upToId = itemsOf(notices.data).find((notice) => !notice.read)?.id;
  useEffect(() => {
    if (upToId && focused && online) void markRead({ upToId });
  }, [upToId, focused, online, markRead]);

  return (
    <Screen header={<Header title="Notices" />}>
      <OfflineNotice query={notices} />
      <PagedList
        query={notices}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => (
          <NoticeRow
            notice={item}
            isNew={newIds.has(item.id)}
            now={now}
            onPress={() => openLink(item.link)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notices yet"
            message="Reminders and news about your orders, circles and wallet will show here."
          />
        }
      />
    </Screen>
  );
}
