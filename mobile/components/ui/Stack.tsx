import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from '@/theme';

interface StackProps extends ViewProps {
  /** The space between children: xxs 2, xs 4, sm 8, md 12, lg 16, xl 24, xxl 32. */
  gap?: keyof Theme['spacing'];
  /** Where children sit across the direction of the stack. */
  align?: ViewStyle['alignItems'];
  /** Where children sit along it. */
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  /** Moves children that do not fit onto another line. */
  wrap?: boolean;
}

/** Children one above another. */
export function Stack({ gap, align, justify, fill, wrap, style, ...rest }: StackProps) {
  const { spacing } = useTheme();
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View style={[layout, fill && { flex: 1 }, wrap && { flexWrap: 'wrap' }, style]} {...rest} />
  );
}

/** Children side by side, centred on one line and 8 apart. */
export function Row({ gap = 'sm', align = 'center', style, ...rest }: StackProps) {
  return <Stack gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...rest} />;
}
