import { StyleSheet } from 'react-native';
import { useStyles, type Theme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** All that is drawn. */
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** The icon's colour. */
  tone?: Tone;
  /** A white icon on an indigo disc, as for Send in the composer. */
  filled?: boolean;
  /** Dims the button and ignores presses. */
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, filled, disabled }: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} size={filled ? 'md' : 'lg'} tone={filled ? 'onFill' : tone} />
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, opacity }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touch,
      height: sizes.touch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    filled: { backgroundColor: colors.accentFill },
    disabled: { opacity: opacity.disabled },
  });
