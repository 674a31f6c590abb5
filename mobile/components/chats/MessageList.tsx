import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation, Message } from '@zagaye/contract';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoViewer } from '@/components/media';
import { VoicePlayer } from '@/components/media/VoicePlayer';
import { Banner, EmptyState, Spinner, VirtualList } from '@/components/ui';
import { useMe, useNow, useOnline } from '@/hooks';
import { useBottomAnchor } from '@/hooks/chats/useBottomAnchor';
import { useMarkRead } from '@/hooks/chats/useMarkRead';
import { useThread } from '@/hooks/chats/useThread';
import { selectUnsent } from '@/store/chats/outbox';
import { useAppSelector } from '@/store/hooks';
import { useStyles, type Theme } from '@/theme';
import { isReachable } from '@/utils/chats';
import { formatRelativeDay } from '@/utils/dates';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { threadItems, type ThreadItem } from './thread-items';

const FROM_THE_FOOT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export function MessageList({ chat }: { chat: Conversation }) {
  const styles = useStyles(createStyles);
  const me = useMe();
  const now = useNow();
  const online = useOnline();
  const outbox = useAppSelector(selectUnsent);
  const { messages, hasOlder, lacksFirstPage, isCaughtUp, loadOlder, retry } = useThread(chat);
  const [photoUrl, setPhotoUrl] = useState<string | null>(null);
  const [held, setHeld] = useState<Message | null>(null);
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const bottomAnchor = useBottomAnchor(() => list.current?.scrollToEnd({ animated: false }));

  useMarkRead(chat, isCaughtUp && (!lacksFirstPage || messages.length >= chat.unreadCount));

  const items = useMemo(
    () =>
      threadItems(
        messages,
        outbox.filter(({ conversationId }) => conversationId === chat.id),
        me,
      ),
    [messages, outbox, chat.id, me],
  );

  // Sending brings the user to the foot, wherever she had scrolled to.
  const justQueuedId = items.at(-1)?.unsent?.clientId;
  useEffect(() => {
    if (justQueuedId) list.current?.scrollToEnd({ animated: false });
  }, [justQueuedId]);

  // FlashList re-renders every mounted row when this function changes.
  const renderItem = useCallback(
    ({ item }: { item: ThreadItem }) => (
      <MessageRow
        message={item.message}
        unsent={item.unsent}
        startsRun={item.startsRun}
        dayLine={item.startsDay ? formatRelativeDay(item.message.sentAt, now) : undefined}
        onOpenPhoto={setPhotoUrl}
        onOpenMenu={setHeld}
      />
    ),
    [now],
  );

  if (items.length === 0 && !hasOlder) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title="No messages yet"
        message={isReachable(chat) ? 'Say hello below.' : undefined}
      />
    );
  }

  return (
    <VoicePlayer>
      {retry && online && (
        <View style={styles.problem}>
          <Banner
            tone="late"
            message="Some messages couldn’t be loaded."
            action={{ label: 'Try again', onPress: retry }}
          />
        </View>
      )}
      <VirtualList
        // With its first page the list starts again from the foot.
        key={String(lacksFirstPage)}
        ref={list}
        {...bottomAnchor}
        role="log"
        aria-label="Messages"
        aria-live="off"
        tabIndex={0}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.message.kind}
        renderItem={renderItem}
        maintainVisibleContentPosition={FROM_THE_FOOT}
        onStartReached={loadOlder}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={
          <View style={styles.head}>
            {hasOlder && !retry && <Spinner label="Loading older messages" />}
          </View>
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      <PhotoViewer url={photoUrl} onClose={() => setPhotoUrl(null)} />
      <MessageMenu message={held} shared={!chat.peer} onClose={() => setHeld(null)} />
    </VoicePlayer>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // It keeps its height without the spinner, so that the last page moves nothing.
    head: { height: spacing.xxl, justifyContent: 'flex-end' },
    problem: { padding: spacing.sm },
  });
