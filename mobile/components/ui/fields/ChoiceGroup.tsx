import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Chip, type Option } from '../Chip';
import { Field, type FieldProps } from './Field';

export interface ChoiceGroupProps<Value> extends FieldProps {
  /** Drawn as pills, which wrap onto more lines. */
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceGroup<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceGroupProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.choices}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
