import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type StatusTone, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  /** What the disc holds. */
  icon: IconName;
  /** Tints the disc and colours the icon. */
  tone?: StatusTone;
  /** As an avatar's, so that the two line up in a list. */
  size?: 'sm' | 'md' | 'lg' | 'xl';
}

/** An icon on a tinted disc: the head of a history row, a receipt or an empty state. */
export function IconDisc({ icon, tone = 'neutral', size = 'md' }: IconDiscProps) {
  const { sizes, status } = useTheme();
  const styles = useStyles(createStyles);
  const side = sizes.avatar[size];
  return (
    <View style={[styles.disc, { width: side, height: side, backgroundColor: status[tone].tint }]}>
      <Icon name={icon} size={size} tone={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  });
