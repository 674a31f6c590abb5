import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Chip, type Option } from './Chip';
import { useBleed } from './gutter';

interface FilterPillsProps<Value> {
  /** What is being filtered, for a screen reader. */
  label: string;
  /** A count above zero follows its label. */
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** A line of filters that scrolls sideways, from one edge of the screen to the other. */
export function FilterPills<Value>({ label, options, value, onChange }: FilterPillsProps<Value>) {
  const styles = useStyles(createStyles);
  const bleed = useBleed();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleed]}
    >
      <View role="tablist" aria-label={label} style={styles.pills}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="tab"
            label={option.count ? `${option.label} · ${option.count}` : option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    pills: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
