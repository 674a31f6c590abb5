import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'text',
  tinted: 'accent',
  danger: 'onFill',
  ghost: 'accent',
  dangerGhost: 'late',
} as const;

/** A next step that a banner or an empty state offers. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  /** `primary` is the screen's one obvious next action. */
  variant?: keyof typeof LABEL_TONES;
  /** 44 points tall instead of 52, for cards and rows. */
  small?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Dims the button and ignores presses. */
  disabled?: boolean;
  /** Drawn before the label. */
  icon?: IconName;
  /** Tells apart buttons that share a label, as in "Remind Chidi". */
  'aria-label'?: string;
  /** For placing the button, such as `flex: 1` in a row. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  small,
  busy,
  disabled,
  icon,
  'aria-label': spokenLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        small && styles.small,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <Text
        variant={small ? 'subhead' : 'headline'}
        weight="semibold"
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii, sizes, opacity }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
    small: { minHeight: sizes.touch, paddingHorizontal: spacing.md, borderRadius: radii.sm },
    primary: { backgroundColor: colors.accentFill },
    secondary: { backgroundColor: colors.field },
    tinted: { backgroundColor: colors.accentTint },
    danger: { backgroundColor: colors.dangerFill },
    ghost: {},
    dangerGhost: {},
    disabled: { opacity: opacity.disabled },
    label: { flexShrink: 1 },
  });
