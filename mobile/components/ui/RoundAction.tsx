import { StyleSheet } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RoundActionProps extends Action {
  /** Drawn on the disc, above the label. */
  icon: IconName;
  /** Dims the action and ignores presses. */
  disabled?: boolean;
}

/** A disc with a word under it. Several in a row share its width. */
export function RoundAction({ icon, label, onPress, disabled }: RoundActionProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, disabled && styles.disabled]}
    >
      <IconDisc icon={icon} tone="accent" size="lg" />
      <Text variant="footnote" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ spacing, opacity }: Theme) =>
  StyleSheet.create({
    action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs },
    disabled: { opacity: opacity.disabled },
  });
