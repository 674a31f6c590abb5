import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { useBleed } from './gutter';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** Cut to one line. */
  title: string;
  /** A quieter line under the title. */
  subtitle?: string;
  /** Drawn before the subtitle. */
  subtitleIcon?: IconName;
  /** How many lines the subtitle may take. */
  subtitleLines?: number;
  /** An Avatar, an IconDisc or a thumbnail. */
  leading?: ReactNode;
  /** A time, an amount, a Pill or a Badge, stacked at the far end. Nothing that can be tapped. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a Remind button. */
  action?: ReactNode;
  /** Draws an arrow at the far end. */
  chevron?: boolean;
  /** Makes the row a checkbox, ticked or not. */
  checked?: boolean;
  /** What a screen reader says in place of the row's text. */
  label?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Laid over the row's own padding and margin. */
  style?: StyleProp<ViewStyle>;
}

/** Keeps the screen's side margin by itself, whether or not the screen is padded. */
export function ListRow({
  title,
  subtitle,
  subtitleIcon,
  subtitleLines = 1,
  leading,
  trailing,
  action,
  chevron,
  checked,
  label,
  onPress,
  onLongPress,
  style,
}: ListRowProps) {
  const styles = useStyles(createStyles);
  const bleed = useBleed();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="headline" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <View style={styles.subtitle}>
            {subtitleIcon && <Icon name={subtitleIcon} size="sm" tone="secondary" />}
            <Text
              variant="footnote"
              tone="secondary"
              numberOfLines={subtitleLines}
              style={styles.words}
            >
              {subtitle}
            </Text>
          </View>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          tone={checked ? 'accent' : 'secondary'}
        />
      )}
      {chevron && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </>
  );
  return (
    <View style={[styles.row, bleed, style]}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          label={label}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role={label ? 'group' : undefined} aria-label={label} style={styles.main}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const createStyles = ({ spacing, sizes }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    main: {
      flex: 1,
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    words: { flex: 1 },
    subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    trailing: { alignItems: 'flex-end', gap: spacing.xxs },
  });
