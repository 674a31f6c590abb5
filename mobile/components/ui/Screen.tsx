import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme, type Theme } from '@/theme';
import { InsideGutter } from './gutter';

interface ScreenProps extends PropsWithChildren {
  /** Stays at the top: a Header, and anything else that must not scroll away. */
  header?: ReactNode;
  /** Stays at the bottom and rides above the keyboard. Its children stand 8 apart. */
  footer?: ReactNode;
  /** For forms and details. Leave it off where the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Keeps children 16 from the sides and 12 apart. On when the screen scrolls, unless set. */
  padded?: boolean;
  /** Adds pull-to-refresh to a screen that scrolls. */
  onRefresh?: () => void;
  /** Holds the pull-to-refresh spinner open. */
  refreshing?: boolean;
  /** Laid over the style of the children's container. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  scroll = false,
  padded = scroll,
  onRefresh,
  refreshing = false,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors, sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = scroll && contentHeight > viewportHeight + spacing.lg;
  // A tab bar already stands between its screens and the home bar.
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  const content = <InsideGutter value={padded}>{children}</InsideGutter>;
  const layout = [padded && styles.padded, contentStyle];
  const footerView = footer ? (
    <View
      style={[styles.footer, isOverflowing && styles.footerDivider]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + sizes.control}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.accent}
                  colors={[colors.accentFill]}
                />
              )
            }
            style={styles.fill}
            contentContainerStyle={[styles.grow, layout]}
          >
            {content}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
            {footerView}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, layout]}>{content}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    padded: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      borderTopWidth: sizes.border,
      borderTopColor: colors.page,
      backgroundColor: colors.page,
    },
    footerDivider: { borderTopColor: colors.line },
  });
