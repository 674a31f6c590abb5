import type { CellLook } from '@zagaye/contract';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { useStyles, type Theme, type Tone } from '@/theme';

const GLYPHS: Record<CellLook, { name: IconName; tone: Tone | 'page' } | null> = {
  paid: { name: 'checkmark-sharp', tone: 'paid' },
  paid_late: { name: 'checkmark-sharp', tone: 'paid' },
  due: { name: 'time-outline', tone: 'due' },
  late: { name: 'alert', tone: 'page' },
  processing: { name: 'ellipsis-horizontal', tone: 'accent' },
  refunded: { name: 'arrow-undo-outline', tone: 'secondary' },
  upcoming: null,
};

interface CellTileProps {
  look: CellLook;
  /** For the legend. */
  small?: boolean;
}

/** Each look has a shape of its own, so that colour never tells it alone. */
export function CellTile({ look, small }: CellTileProps) {
  const styles = useStyles(createStyles);
  const glyph = GLYPHS[look];
  return (
    <View style={[styles.tile, styles[look], small && styles.small]}>
      {glyph && <Icon {...glyph} size={small ? 'xs' : 'md'} />}
    </View>
  );
}

/** Marks the cell of the member who collects the round. */
export function CollectorStar() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.star}>
      <Icon name="star" size="xs" tone="onFill" />
    </View>
  );
}

const createStyles = ({ colors, radii, sizes }: Theme) =>
  StyleSheet.create({
    tile: {
      width: sizes.avatar.sm,
      height: sizes.avatar.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
    },
    small: { width: sizes.icon.sm, height: sizes.icon.sm, borderRadius: radii.sm / 2 },
    paid: { backgroundColor: colors.paidTint },
    paid_late: {
      backgroundColor: colors.paidTint,
      borderBottomWidth: sizes.border * 3,
      borderBottomColor: colors.late,
    },
    due: { backgroundColor: colors.dueTint },
    late: { backgroundColor: colors.late },
    processing: {
      backgroundColor: colors.card,
      borderWidth: sizes.border,
      borderColor: colors.accent,
    },
    refunded: { backgroundColor: colors.field },
    upcoming: { borderWidth: sizes.border, borderStyle: 'dashed', borderColor: colors.line },
    star: {
      width: sizes.badge,
      height: sizes.badge,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accentFill,
      transform: [{ scale: sizes.icon.sm / sizes.badge }],
    },
  });
