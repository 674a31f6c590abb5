import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface QuantityStepperProps {
  /** What is counted. The buttons are named "Fewer {label}" and "More {label}". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  /** The least that can be chosen; 0 when left out. */
  min?: number;
  /** The most that can be chosen. */
  max?: number;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
}: QuantityStepperProps) {
  const styles = useStyles(createStyles);
  return (
    <View role="group" aria-label={`Quantity of ${label}`} style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="accent"
        label={`Fewer ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="headline" align="center" style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon="add"
        tone="accent"
        label={`More ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, sizes }: Theme) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderRadius: radii.pill,
      backgroundColor: colors.accentTint,
    },
    count: { minWidth: sizes.badge, fontVariant: ['tabular-nums'] },
  });
