import { StyleSheet, View } from 'react-native';
import { useStyles, type StatusTone, type Theme } from '@/theme';
import { Button, type Action } from '../Button';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

interface EmptyStateProps {
  /** Drawn large, on a disc. */
  icon: IconName;
  /** What is missing, such as "No chats yet". */
  title: string;
  /** How it comes to be filled. */
  message?: string;
  /** The next step. */
  action?: Action;
  /** The colour of the disc. */
  tone?: StatusTone;
}

export function EmptyState({ icon, title, message, action, tone = 'accent' }: EmptyStateProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} size="xl" />
      <View role={tone === 'late' ? 'alert' : undefined} style={styles.words}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.xl,
    },
    words: { alignSelf: 'stretch', gap: spacing.xs },
    action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
  });
