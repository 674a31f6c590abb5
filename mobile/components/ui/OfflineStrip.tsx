import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { useBleed } from './gutter';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineStripProps {
  /** When what is on screen was last fetched, such as "10:05". */
  asOf?: string;
}

export function OfflineStrip({ asOf }: OfflineStripProps) {
  const styles = useStyles(createStyles);
  return (
    <View role="status" aria-live="polite" style={[styles.strip, useBleed()]}>
      <Icon name="cloud-offline-outline" size="sm" tone="due" />
      <Text variant="footnote" weight="medium" tone="due" style={styles.words}>
        {asOf ? `You are offline · as of ${asOf}` : 'You are offline'}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      backgroundColor: colors.dueTint,
    },
    words: { flexShrink: 1 },
  });
