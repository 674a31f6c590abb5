import type { Notice } from '@zagaye/contract';
import { StyleSheet } from 'react-native';
import { IconDisc, Pill, Row, Stack, Text, Touchable, type IconName } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { formatRelativeDay, formatTime } from '@/utils/dates';

/** By the first part of the link. */
const ICONS: Record<string, IconName> = {
  auctions: 'hammer-outline',
  chats: 'chatbubble-outline',
  circles: 'sync-circle-outline',
  orders: 'bag-handle-outline',
  payments: 'wallet-outline',
  rooms: 'people-outline',
  shops: 'storefront-outline',
  verification: 'shield-checkmark-outline',
  wallet: 'wallet-outline',
};

interface NoticeRowProps {
  notice: Notice;
  isNew: boolean;
  now: Date;
  onPress: () => void;
}

/** Shows all of its text, since a notice has no screen of its own. */
export function NoticeRow({ notice, isNew, now, onPress }: NoticeRowProps) {
  const styles = useStyles(createStyles);
  const [subject = ''] = notice.link.split('/');
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc
        icon={ICONS[subject] ?? 'notifications-outline'}
        tone={isNew ? 'accent' : 'neutral'}
      />
      <Stack fill gap="xxs">
        <Text variant="subhead" weight="semibold">
          {notice.title}
        </Text>
        <Text variant="subhead" tone="secondary">
          {notice.body}
        </Text>
        <Row wrap>
          <Text variant="caption" tone="secondary">
            {formatRelativeDay(notice.createdAt, now)}, {formatTime(notice.createdAt)}
          </Text>
          {isNew && <Pill label="New" tone="accent" />}
        </Row>
      </Stack>
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
