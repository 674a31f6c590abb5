import type { CellLook } from '@zagaye/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { LOOK_WORDS } from '@/utils/circles/words';
import type { OpenSheet } from '../sheets/subject';
import { CellTile, CollectorStar } from './CellTile';

interface GridCellProps {
  round: number;
  position: number;
  /** The member, for a screen reader. */
  name: string;
  look: CellLook;
  width: number;
  onOpen: OpenSheet;
}

export const GridCell = memo(function GridCell({
  round,
  position,
  name,
  look,
  width,
  onOpen,
}: GridCellProps) {
  const styles = useStyles(createStyles);
  const collects = round === position;
  return (
    <Touchable
      label={`${name}, round ${round}: ${LOOK_WORDS[look]}${collects ? ', collector' : ''}`}
      onPress={() => onOpen({ sheet: 'cell', round, position })}
      style={[styles.cell, { left: (round - 1) * width, width }]}
    >
      <CellTile look={look} />
      {collects && (
        <View style={styles.star}>
          <CollectorStar />
        </View>
      )}
    </Touchable>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    cell: { position: 'absolute', height: '100%', alignItems: 'center', justifyContent: 'center' },
    star: {
      position: 'absolute',
      top: '50%',
      left: '50%',
      marginTop: -spacing.xl,
      marginLeft: spacing.xs,
    },
  });
