import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';

/** Fills a phone, and stands as a centred column in anything wider. */
export function PhoneColumn({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors, sizes }: Theme) =>
  StyleSheet.create({
    window: { flex: 1, alignItems: 'center', backgroundColor: colors.surround },
    column: {
      flex: 1,
      width: '100%',
      maxWidth: sizes.column,
      overflow: 'hidden',
      backgroundColor: colors.page,
    },
  });
