import { View } from 'react-native';
import { useTheme } from '@/theme';

export function Divider() {
  const { colors, sizes } = useTheme();
  return <View style={{ height: sizes.border, backgroundColor: colors.line }} />;
}
