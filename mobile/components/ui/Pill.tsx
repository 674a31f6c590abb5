import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type StatusTone, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  /** The state in words, so that colour never tells it alone. */
  label: string;
  /** Tints the pill and colours the words. */
  tone?: StatusTone;
  /** Drawn before the words. */
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const styles = useStyles(createStyles);
  const status = useTheme().status[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: status.tint }]}>
        {icon && <Icon name={icon} size="xs" tone={status.tone} />}
        <Text variant="caption" weight="medium" tone={status.tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    // Keeps the pill as wide as its words in a column, without overriding a row's alignment.
    hug: { alignItems: 'flex-start' },
    pill: {
      minHeight: sizes.badge + spacing.xxs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
    },
  });
