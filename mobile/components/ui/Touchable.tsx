import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says, where the text inside does not say it. */
  label?: string;
  /** Laid over the 44-point minimum size. */
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button unless given a role, thumb-sized, and dimmed when held. */
export function Touchable({ label, style, ...rest }: TouchableProps) {
  const { opacity, sizes } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        { minWidth: sizes.touch, minHeight: sizes.touch },
        style,
        pressed && { opacity: opacity.pressed },
      ]}
      {...rest}
    />
  );
}
