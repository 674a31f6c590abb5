import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, InsideGutter, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { Overlay } from './Overlay';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps extends PropsWithChildren {
  /** The children are mounted only while this is true. */
  visible: boolean;
  onClose: () => void;
  /** The heading, and the dialog's name for a screen reader. */
  title: string;
  /** A line under the title. */
  subtitle?: string;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  /** Turn it off for a list that scrolls by itself: the sheet then stands tall, with no padding. */
  scroll?: boolean;
}

export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  footer,
  scroll = true,
  children,
}: Omit<SheetProps, 'visible'>) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const { translateY, grip } = useSheetMotion(onClose);

  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          !scroll && styles.fill,
          { paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <View {...grip} style={styles.grip}>
          <View style={styles.handle} />
          <View style={styles.head}>
            <View style={styles.titles}>
              <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="footnote" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" tone="secondary" label="Close" onPress={onClose} />
          </View>
        </View>
        <InsideGutter value={scroll}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
        </InsideGutter>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      marginTop: spacing.xxl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.page,
    },
    fill: { flex: 1 },
    grip: { userSelect: 'none' },
    handle: {
      alignSelf: 'center',
      width: sizes.avatar.md,
      height: spacing.xs,
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.line,
    },
    head: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs },
    titles: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.sm + spacing.xxs },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xxs,
      paddingBottom: spacing.lg,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: sizes.border,
      borderTopColor: colors.line,
    },
  });
