import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';

export interface ActionRowProps {
  /** What the row does. */
  label: string;
  onPress: () => void;
  /** Drawn before the label. */
  icon?: IconName;
  /** A quieter line under the label. */
  hint?: string;
  /** The setting's present value, at the far end. */
  value?: string;
  /** Draws an arrow, for a row that leads to another screen. */
  chevron?: boolean;
  /** Red, for what removes or ends something. */
  destructive?: boolean;
  /** Dims the row and ignores presses. */
  disabled?: boolean;
}

export function ActionRow({
  label,
  onPress,
  icon,
  hint,
  value,
  chevron,
  destructive,
  disabled,
}: ActionRowProps) {
  const styles = useStyles(createStyles);
  const tone = destructive ? 'late' : 'text';
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {hint ? (
          <Text variant="footnote" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="subhead" tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {chevron && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </Touchable>
  );
}

/** ActionRows on one card, with a hairline between them. */
export function ActionGroup({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, sizes, opacity }: Theme) =>
  StyleSheet.create({
    group: { borderRadius: radii.lg, backgroundColor: colors.card },
    row: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    words: { flex: 1 },
    value: { maxWidth: '45%' },
    disabled: { opacity: opacity.disabled },
  });
