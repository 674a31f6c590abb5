import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import type { TabParams } from './types';

// Five labels share the width, so they can grow only a little with the phone's text size.
const LARGEST_LABEL_SCALE = 1.3;

export type TabLooks = Record<
  keyof TabParams,
  {
    icon: 'chatbubble' | 'people' | 'sync-circle' | 'storefront' | 'wallet';
    useBadge?: () => number;
  }
>;

export function TabBar({
  state,
  navigation,
  insets,
  looks,
}: BottomTabBarProps & { looks: TabLooks }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const { icon, useBadge } = looks[name as keyof TabParams];
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'secondary';
        const open = () => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!selected) navigation.navigate(name, params);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size="lg" tone={tone} />
            <Text variant="micro" tone={tone} maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
              {name}
            </Text>
            <View style={styles.badge}>{useBadge && <TabBadge useCount={useBadge} />}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

function TabBadge({ useCount }: { useCount: () => number }) {
  return <Badge count={useCount()} noun="waiting" />;
}

const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: sizes.border,
      borderTopColor: colors.line,
      backgroundColor: colors.card,
    },
    tab: {
      flex: 1,
      minHeight: sizes.tabBar,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    badge: { position: 'absolute', top: spacing.xxs, left: '50%', marginLeft: spacing.xs },
  });
