import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type StatusTone, type Theme } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

const ICONS: Record<StatusTone, IconName> = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  paid: 'checkmark-circle-outline',
  due: 'time-outline',
  late: 'alert-circle-outline',
};

interface BannerProps {
  /** A bold first line. */
  title?: string;
  /** What happened, or what to know. */
  message?: string;
  /** `late` is for errors, which screen readers announce. */
  tone?: StatusTone;
  /** Replaces the tone's own icon. */
  icon?: IconName;
  /** What to do about it. */
  action?: Action;
}

export function Banner({ title, message, tone = 'accent', icon, action }: BannerProps) {
  const styles = useStyles(createStyles);
  const status = useTheme().status[tone];
  return (
    <View
      role={tone === 'late' ? 'alert' : undefined}
      style={[styles.banner, action && styles.endsInLink, { backgroundColor: status.tint }]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={status.tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="subhead" weight="semibold">
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="subhead">{message}</Text> : null}
        {action && <TextLink {...action} tone={tone === 'neutral' ? 'accent' : tone} />}
      </View>
    </View>
  );
}

const createStyles = ({ spacing, radii }: Theme) =>
  StyleSheet.create({
    banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
    endsInLink: { paddingBottom: 0 },
    words: { flex: 1 },
  });
