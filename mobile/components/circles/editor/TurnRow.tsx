import type { Person } from '@zagaye/contract';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PersonAvatar } from '@/components/shell';
import { Icon, IconButton, Stack, Text } from '@/components/ui';
import { useTightFit } from '@/hooks/circles';
import { useStyles, useTheme, type Theme } from '@/theme';

const SLIDE = { duration: 140 };

/** The row being dragged, and how far down the list it now is, in rows. */
export interface Drag {
  from: number;
  at: number;
}

interface TurnRowProps {
  person: Person;
  /** The name to show, which is "You" for the organiser. */
  name: string;
  /** When this turn comes. */
  date: string;
  index: number;
  count: number;
  height: number;
  /** Shared by all rows, so that the others make way for the one being dragged. */
  drag: SharedValue<Drag | null>;
  onMove: (to: number) => void;
  /** Left out for the organiser, who must have a turn. */
  onRemove?: () => void;
}

export function TurnRow({
  person,
  name,
  date,
  index,
  count,
  height,
  drag,
  onMove,
  onRemove,
}: TurnRowProps) {
  const styles = useStyles(createStyles);
  const { accent, card } = useTheme().colors;
  const { narrow } = useTightFit();

  const pan = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      drag.set({
        from: index,
        at: Math.max(0, Math.min(count - 1, index + translationY / height)),
      });
    })
    .onFinalize((_, dropped) => {
      const to = dropped ? Math.round(drag.get()?.at ?? index) : index;
      if (to === index) drag.set(null);
      else scheduleOnRN(onMove, to);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const activeDrag = drag.get();
    if (activeDrag?.from === index) {
      return {
        zIndex: 1,
        borderColor: accent,
        transform: [{ translateY: activeDrag.at * height }],
      };
    }
    let slot = index;
    if (activeDrag && index > activeDrag.from && index <= Math.round(activeDrag.at)) slot -= 1;
    if (activeDrag && index < activeDrag.from && index >= Math.round(activeDrag.at)) slot += 1;
    return {
      zIndex: 0,
      borderColor: card,
      transform: [{ translateY: withTiming(slot * height, SLIDE) }],
    };
  });

  return (
    <Animated.View style={[styles.row, { height }, animatedStyle]}>
      <GestureDetector gesture={pan}>
        <View aria-hidden testID={`drag-${name}`} style={styles.handle}>
          <Icon name="reorder-two-outline" size="lg" tone="secondary" />
          {!narrow && <PersonAvatar person={person} size="sm" />}
        </View>
      </GestureDetector>
      <Stack fill accessible role="group" aria-label={`${name}, turn ${index + 1}, ${date}`}>
        <Text variant="subhead" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant="footnote"
          tone="secondary"
          numberOfLines={1}
        >{`${narrow ? '#' : 'Turn '}${index + 1} · ${date}`}</Text>
      </Stack>
      <IconButton
        icon="chevron-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
      <View style={styles.remove}>
        {onRemove && (
          <IconButton icon="close" tone="secondary" label={`Remove ${name}`} onPress={onRemove} />
        )}
      </View>
    </Animated.View>
  );
}

const createStyles = ({ colors, spacing, sizes }: Theme) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      width: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderTopWidth: sizes.focusRing,
      borderBottomWidth: sizes.focusRing,
      backgroundColor: colors.card,
    },
    handle: {
      minWidth: sizes.touch,
      height: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
    },
    remove: { width: sizes.touch },
  });
