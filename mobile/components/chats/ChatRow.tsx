import type { Conversation } from '@zagaye/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { selectUnsent } from '@/store/chats/outbox';
import { activeAt } from '@/store/chats/slice';
import { useAppSelector } from '@/store/hooks';
import { useStyles, type Theme } from '@/theme';
import { chatName } from '@/utils/chats';
import { formatRecent } from '@/utils/dates';
import { ChatAvatar } from './ChatAvatar';
import { previewOf } from './preview';

interface ChatRowProps {
  chat: Conversation;
  /** What "Yesterday" counts from. */
  now: Date;
}

export const ChatRow = memo(function ChatRow({ chat, now }: ChatRowProps) {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const me = useMe();
  const unsent = useAppSelector((state) =>
    selectUnsent(state).findLast(({ conversationId }) => conversationId === chat.id),
  );
  const { text, icon } = previewOf(chat, me.id, unsent);
  const tone = unsent?.refusal ? 'late' : 'secondary';

  return (
    <Touchable
      onPress={() => navigation.navigate('Conversation', { conversationId: chat.id })}
      style={styles.row}
    >
      <ChatAvatar chat={chat} size="lg" />
      <Stack fill>
        <Row>
          <Text variant="headline" numberOfLines={1} style={styles.fill}>
            {chatName(chat)}
          </Text>
          <Text variant="footnote" tone="secondary">
            {formatRecent(activeAt(chat), now)}
          </Text>
        </Row>
        <Row gap="xs">
          {icon && <Icon name={icon} size="sm" tone={tone} />}
          <Text variant="subhead" tone={tone} numberOfLines={1} style={styles.fill}>
            {text}
          </Text>
          <Badge count={chat.unreadCount} />
        </Row>
      </Stack>
    </Touchable>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm + spacing.xxs,
    },
    fill: { flex: 1 },
  });
