import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { InsideGutter } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';

/** Gives cards and fields the screen's side margin, where a list runs from edge to edge. */
export function Gutter({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.gutter}>
      <InsideGutter value>{children}</InsideGutter>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    gutter: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  });
