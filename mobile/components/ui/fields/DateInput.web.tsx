import { isValid } from 'date-fns/isValid';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { fromWallClock, toInstant, toValue, toWallClock, type DateInputProps } from './date-values';
import { bareInput, Field, useFieldBox } from './Field';

/** Without a latest day, browsers take years of six digits. */
const LAST_DAY = '9999-12-31';

export function DateInput({
  mode,
  value,
  onChange,
  min = '',
  max = LAST_DAY,
  ...field
}: DateInputProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  // What is being typed is left alone: a half-typed year does not survive a trip through a zone.
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  const box = useFieldBox({ focused, error: field.error });

  const toText = (given: string) =>
    given && mode === 'datetime' ? toWallClock(toInstant(given)) : given;

  function change(text: string) {
    const instant = fromWallClock(text);
    const next = mode === 'date' ? text : isValid(instant) ? toValue(instant, mode) : '';
    setTyped({ text, value: next });
    onChange(next);
  }

  return (
    <Field {...field}>
      <View style={box}>
        <input
          type={mode === 'date' ? 'date' : 'datetime-local'}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={typed?.value === value ? typed.text : toText(value)}
          min={toText(min)}
          max={toText(max)}
          onChange={(event) => change(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...bareInput(theme), border: 0, background: 'none', colorScheme: theme.scheme }}
        />
      </View>
    </Field>
  );
}
