import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** What the segments divide, for a screen reader. */
  label: string;
  /** Two to four, with short labels. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                variant="subhead"
                weight="medium"
                tone={selected ? 'text' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.field,
    },
    target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
    },
    selected: { backgroundColor: colors.raised },
  });
