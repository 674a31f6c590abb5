import { cellLook, unpaidLook } from '@zagaye/contract';
import { memo } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { nameAt, type CircleView } from '@/utils/circles/view';
import type { OpenSheet } from '../sheets/subject';
import { GridRow } from './GridRow';
import { HeaderStrip, useSidewaysScroll } from './HeaderStrip';
import { MAX_GRID_SCALE, useGridMetrics } from './metrics';
import { NameCell } from './NameCell';
import { RoundHeader } from './RoundHeader';
import { useAxis } from './useAxis';

interface CircleGridProps {
  view: CircleView;
  /** Called for a tap on a cell, a round or a name. */
  onOpen: OpenSheet;
}

/** Members by round. Only the visible rows and columns are rendered. */
export const CircleGrid = memo(function CircleGrid({ view, onOpen }: CircleGridProps) {
  const styles = useStyles(createStyles);
  const { circle, me, today } = view;
  const count = circle.memberCount;
  const { metrics, onLayout } = useGridMetrics(count);
  const { rowHeight, columnWidth, namesWidth } = metrics;
  const [columnsRef, columns] = useAxis({
    axis: 'x',
    itemCount: count,
    itemSize: columnWidth,
    viewportSize: metrics.viewWidth,
    initialItem: circle.currentRound + 1,
  });
  const [rowsRef, rows] = useAxis({
    axis: 'y',
    itemCount: count,
    itemSize: rowHeight,
    viewportSize: metrics.viewHeight,
    initialItem: me.position + 0.5,
  });
  const { offset, onScroll } = useSidewaysScroll(columns.handleScroll);

  const members = circle.members.slice(rows.from, rows.to);
  const rounds = circle.rounds
    .slice(columns.from, columns.to)
    .map((round) => ({ round, unpaid: unpaidLook(circle, round, today) }));
  const current = circle.state === 'running' ? circle.currentRound : null;
  const width = count * columnWidth;
  const hasLongNames = view.names.some((name) => name.length > metrics.maxNameLength);

  return (
    <View
      role="group"
      aria-label="Who has paid"
      onLayout={onLayout}
      style={[styles.grid, { maxHeight: metrics.fullHeight }]}
    >
      <View style={[styles.head, { height: metrics.headerHeight }]}>
        <View style={[styles.names, styles.corner, { width: namesWidth }]}>
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_GRID_SCALE}>
            Turn order
          </Text>
        </View>
        <HeaderStrip offset={offset} cells={columnsRef} width={width}>
          {rounds.map(({ round: { round, dueDate, payout } }) => (
            <RoundHeader
              key={round}
              round={round}
              dueDate={dueDate}
              current={round === current}
              delayed={payout === 'delayed'}
              width={columnWidth}
              onOpen={onOpen}
            />
          ))}
        </HeaderStrip>
      </View>

      <ScrollView
        ref={rowsRef}
        testID="grid-rows"
        nestedScrollEnabled
        onContentSizeChange={rows.applyInitialOffset}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => rows.handleScroll(nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.body, { height: count * rowHeight }]}
      >
        <View style={[styles.names, { width: namesWidth }]}>
          {members.map((member) => (
            <NameCell
              key={member.position}
              member={member}
              name={nameAt(view, member.position)}
              isMe={member === me}
              compact={hasLongNames}
              height={rowHeight}
              onOpen={onOpen}
            />
          ))}
        </View>
        <Animated.ScrollView
          ref={columnsRef}
          testID="grid-columns"
          onContentSizeChange={columns.applyInitialOffset}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={1}
          onScroll={onScroll}
          style={styles.fill}
          contentContainerStyle={{ width }}
        >
          {current !== null && (
            <View
              style={[
                styles.currentRound,
                { left: (current - 1) * columnWidth, width: columnWidth },
              ]}
            />
          )}
          {members.map(({ position }) => (
            <GridRow
              key={position}
              position={position}
              name={nameAt(view, position)}
              firstRound={columns.from + 1}
              looks={rounds.map(({ round, unpaid }) => cellLook(round, position, unpaid)).join()}
              rowHeight={rowHeight}
              columnWidth={columnWidth}
              onOpen={onOpen}
            />
          ))}
        </Animated.ScrollView>
        <View style={[styles.myRow, { top: (me.position - 1) * rowHeight, height: rowHeight }]} />
      </ScrollView>
    </View>
  );
});

const createStyles = ({ colors, spacing, sizes }: Theme) =>
  StyleSheet.create({
    grid: {
      flex: 1,
      backgroundColor: colors.card,
      borderTopWidth: sizes.border,
      borderBottomWidth: sizes.border,
      borderColor: colors.line,
    },
    fill: { flex: 1 },
    head: { flexDirection: 'row', borderBottomWidth: sizes.border, borderColor: colors.line },
    corner: { justifyContent: 'center', paddingLeft: spacing.lg },

    body: { flexDirection: 'row' },
    names: { borderRightWidth: sizes.border, borderColor: colors.line },
    currentRound: { position: 'absolute', height: '100%', backgroundColor: colors.accentTint },
    myRow: {
      position: 'absolute',
      width: '100%',
      borderTopWidth: sizes.border,
      borderBottomWidth: sizes.border,
      borderColor: colors.accent,
      pointerEvents: 'none',
    },
  });
