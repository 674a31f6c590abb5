import type { CellLook } from '@zagaye/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OpenSheet } from '../sheets/subject';
import { GridCell } from './GridCell';

interface GridRowProps {
  position: number;
  name: string;
  firstRound: number;
  /** The looks of the drawn cells, joined by commas, so that an unchanged row compares equal. */
  looks: string;
  rowHeight: number;
  columnWidth: number;
  onOpen: OpenSheet;
}

export const GridRow = memo(function GridRow({
  firstRound,
  looks,
  rowHeight,
  columnWidth,
  ...member
}: GridRowProps) {
  return (
    <View style={[styles.row, { top: (member.position - 1) * rowHeight, height: rowHeight }]}>
      {(looks.split(',') as CellLook[]).map((look, index) => (
        <GridCell
          key={firstRound + index}
          round={firstRound + index}
          look={look}
          width={columnWidth}
          {...member}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { position: 'absolute', width: '100%' } });
