import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Adds a hairline, as cards in a chat thread have. */
  outlined?: boolean;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  /** Names the card for a screen reader. */
  label?: string;
  /** Replaces the padding of 16 or the gap of 8, or places the card. */
  style?: StyleProp<ViewStyle>;
}

export function Card({ outlined, onPress, label, style, children }: CardProps) {
  const styles = useStyles(createStyles);
  const look = [styles.card, outlined && styles.outlined, style];
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {children}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      gap: spacing.sm,
      borderRadius: radii.lg,
      backgroundColor: colors.card,
    },
    outlined: {
      padding: spacing.md,
      borderRadius: radii.md,
      borderWidth: sizes.border,
      borderColor: colors.line,
    },
  });
