import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Text } from './Text';

const LARGEST_SHOWN = 99;

interface BadgeProps {
  /** Zero draws nothing. */
  count: number;
  /** What is counted, read after the number. */
  noun?: string;
}

export function Badge({ count, noun = 'unread' }: BadgeProps) {
  const styles = useStyles(createStyles);
  if (count <= 0) return null;
  return (
    <View accessible role="img" aria-label={`${count} ${noun}`} style={styles.badge}>
      <Text variant="micro" weight="bold" tone="onFill">
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: sizes.badge,
      minHeight: sizes.badge,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs + spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.accentFill,
    },
  });
