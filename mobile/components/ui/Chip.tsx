import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends Action {
  /** A `button` stands alone and is always tinted; the others are tinted when selected. */
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  /** Whether a tab, radio or checkbox is the chosen one. */
  selected?: boolean;
  /** Drawn before the label. */
  icon?: IconName;
}

/** A pill that can be tapped. It is drawn 34 points tall inside a 44-point target. */
export function Chip({ label, onPress, role = 'button', selected = false, icon }: ChipProps) {
  const styles = useStyles(createStyles);
  const tinted = selected || role === 'button';
  const tone = tinted ? 'accent' : 'secondary';
  return (
    <Touchable
      role={role}
      label={label}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, tinted && styles.tinted, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="subhead" weight="medium" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    target: { justifyContent: 'center', flexShrink: 1 },
    chip: {
      minHeight: sizes.chip,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      borderWidth: sizes.border,
      borderColor: 'transparent',
      backgroundColor: colors.field,
    },
    tinted: { backgroundColor: colors.accentTint },
    selected: { borderColor: colors.accent },
    label: { flexShrink: 1 },
  });
