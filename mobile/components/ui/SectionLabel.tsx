import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import type { Action } from './Button';
import { useBleed } from './gutter';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionLabelProps {
  /** The section's name, drawn in small capitals. */
  label: string;
  /** A link at the far end, such as "See all". */
  action?: Action;
}

/** Keeps the screen's side margin by itself. Inside a Card, use Text's `overline` instead. */
export function SectionLabel({ label, action }: SectionLabelProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, action && styles.rowWithAction, useBleed()]}>
      <Text role="heading" aria-level={2} variant="overline" tone="secondary" style={styles.label}>
        {label}
      </Text>
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
    // The link's 44-point touch target already provides the spacing.
    rowWithAction: { paddingTop: 0, marginBottom: -spacing.sm },
    label: { flex: 1 },
    action: { alignItems: 'flex-end' },
  });
