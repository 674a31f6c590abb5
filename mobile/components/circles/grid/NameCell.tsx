import type { CircleMember } from '@zagaye/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '@/components/shell';
import { Text, Touchable } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import type { OpenSheet } from '../sheets/subject';
import { MAX_GRID_SCALE } from './metrics';

interface NameCellProps {
  member: CircleMember;
  /** Her short name, or "You". */
  name: string;
  isMe: boolean;
  /** Uses the smaller font. Set for the whole column, so that all names have one size. */
  compact: boolean;
  height: number;
  onOpen: OpenSheet;
}

export const NameCell = memo(function NameCell({
  member,
  name,
  isMe,
  compact,
  height,
  onOpen,
}: NameCellProps) {
  const styles = useStyles(createStyles);
  const { position, displayName } = member;
  return (
    <Touchable
      label={`${isMe ? 'You' : displayName}, turn ${position}`}
      onPress={() => onOpen({ sheet: 'member', position })}
      style={[styles.cell, { top: (position - 1) * height, height }]}
    >
      <Text
        variant="caption"
        tone="secondary"
        align="center"
        allowFontScaling={false}
        style={styles.position}
      >
        {position}
      </Text>
      <PersonAvatar person={member} size="xs" />
      <Text
        variant={compact ? 'footnote' : 'subhead'}
        weight={isMe ? 'semibold' : 'regular'}
        tone={isMe ? 'accent' : 'text'}
        numberOfLines={name.includes(' ') ? 2 : 1}
        maxFontSizeMultiplier={MAX_GRID_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
});

const createStyles = ({ spacing, sizes }: Theme) =>
  StyleSheet.create({
    cell: {
      position: 'absolute',
      width: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.xs,
    },
    position: { width: sizes.badge },
    name: { flex: 1, marginHorizontal: spacing.xxs },
  });
