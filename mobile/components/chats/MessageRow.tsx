import type { Message } from '@zagaye/contract';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/shell';
import { Icon, Row, Stack, Text, TextLink } from '@/components/ui';
import { useMe } from '@/hooks';
import { messageQueued, removeUnsent, type Unsent } from '@/store/chats/outbox';
import { useAppDispatch } from '@/store/hooks';
import { useStyles, type Theme } from '@/theme';
import { DELETED_SENDER } from '@/utils/chats';
import { formatTime } from '@/utils/dates';
import { MessageContent } from './MessageContent';
import type { ThreadItem } from './thread-items';

interface MessageRowProps extends Pick<ThreadItem, 'message' | 'unsent' | 'startsRun'> {
  /** "Today", above the first message of a day. */
  dayLine?: string;
  onOpenPhoto: (url: string) => void;
  onOpenMenu: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  unsent,
  startsRun,
  dayLine,
  onOpenPhoto,
  onOpenMenu,
}: MessageRowProps) {
  const styles = useStyles(createStyles);
  const me = useMe();
  const sender = message.sender ?? DELETED_SENDER;
  const writtenByMe = message.senderId === me.id && !message.refId;
  const openMenu = () => onOpenMenu(message);

  return (
    <View testID="message">
      {dayLine ? (
        <Text variant="footnote" weight="semibold" align="center" style={styles.line}>
          {dayLine}
        </Text>
      ) : null}
      {message.kind === 'system' ? (
        <Text variant="footnote" tone="secondary" align="center" style={styles.line}>
          {message.body}
        </Text>
      ) : (
        // Only a text row is one stop for a screen reader: the others hold buttons of their own.
        <Pressable
          accessible={message.kind === 'text' && !unsent?.refusal}
          tabIndex={-1}
          onLongPress={openMenu}
          style={[styles.row, startsRun && styles.runStart]}
        >
          <View style={styles.avatar}>{startsRun && <PersonAvatar person={sender} />}</View>
          <Stack fill>
            {startsRun && (
              <Row gap="xs" align="baseline">
                <Text variant="headline" numberOfLines={1} style={styles.name}>
                  {sender.displayName}
                </Text>
                <Text variant="footnote" tone="secondary">
                  {formatTime(message.sentAt)}
                </Text>
              </Row>
            )}
            <Row gap="xs" align="flex-end">
              <Stack fill>
                <MessageContent
                  message={message}
                  unsent={unsent}
                  onOpenPhoto={onOpenPhoto}
                  onLongPress={openMenu}
                />
              </Stack>
              {writtenByMe && (
                <View style={styles.mark}>
                  <Icon size="sm" {...MARKS[message.status]} />
                </View>
              )}
            </Row>
            {unsent?.refusal ? <Refused unsent={unsent} /> : null}
          </Stack>
        </Pressable>
      )}
    </View>
  );
});

const MARKS = {
  queued: { name: 'time-outline', tone: 'secondary', label: 'Queued' },
  sent: { name: 'checkmark', tone: 'secondary', label: 'Sent' },
  failed: { name: 'alert-circle', tone: 'late', label: 'Failed' },
} as const;

function Refused({ unsent }: { unsent: Unsent }) {
  const dispatch = useAppDispatch();
  return (
    <View>
      <Text role="alert" variant="footnote" tone="late">
        Not sent. {unsent.refusal}
      </Text>
      <Row gap="lg">
        <TextLink label="Retry" onPress={() => dispatch(messageQueued(unsent))} />
        <TextLink label="Delete" tone="late" onPress={() => dispatch(removeUnsent(unsent))} />
      </Row>
    </View>
  );
}

const createStyles = ({ spacing, sizes }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      cursor: 'auto',
    },
    runStart: { paddingTop: spacing.md },
    avatar: { width: sizes.avatar.md },
    name: { flexShrink: 1 },
    mark: { paddingBottom: spacing.xxs },
    line: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  });
