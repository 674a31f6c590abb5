import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LAGOS_ZONE } from '@zagaye/contract';
import { clamp } from 'date-fns/clamp';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { toInstant, toValue, toWallClock, type DateInputProps } from './date-values';
import { Field, useFieldBox } from './Field';

const LAST_INSTANT = new Date('9999-12-31');

/** Android asks in its own dialogs, the day and then the time. iOS unfolds wheels under the field. */
export function DateInput({ mode, value, onChange, min, max, ...field }: DateInputProps) {
  const { scheme } = useTheme();
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;
  const [unfolded, setUnfolded] = useState(false);
  const box = useFieldBox({ focused: unfolded, error: field.error });

  const limits = {
    timeZoneName: LAGOS_ZONE,
    minimumDate: min ? toInstant(min) : undefined,
    maximumDate: max ? toInstant(max) : undefined,
  };
  const choose = (instant: Date) => onChange(toValue(instant, mode));

  function askTimeOnAndroid(day: Date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      timeZoneName: LAGOS_ZONE,
      is24Hour,
      onValueChange: (_, instant) => choose(instant),
    });
  }

  function open() {
    Keyboard.dismiss();
    const now = new Date();
    const start = value
      ? toInstant(value)
      : clamp(now, { start: limits.minimumDate ?? now, end: limits.maximumDate ?? LAST_INSTANT });
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...limits,
        mode: 'date',
        value: start,
        // A day that can only be past, such as a birthday, is many months of paging away.
        startOnYearSelection: !value && start < now,
        onValueChange: (_, day) => (mode === 'date' ? choose(day) : askTimeOnAndroid(day)),
      });
      return;
    }
    // The wheels report only a turn, so what they first show has to be the value already.
    if (!value) choose(start);
    setUnfolded(!unfolded);
  }

  const pattern =
    mode === 'date' ? 'EEE d MMM yyyy' : `EEE d MMM, ${is24Hour ? 'HH:mm' : 'h:mm a'}`;
  const shown = value ? format(parseISO(toWallClock(toInstant(value))), pattern) : 'Choose a date';
  return (
    <Field {...field}>
      <Touchable label={field.label} aria-valuetext={shown} onPress={open} style={box}>
        <Text tone={value ? 'text' : 'secondary'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="calendar-outline" tone="secondary" />
      </Touchable>
      {unfolded && value ? (
        <DateTimePicker
          {...limits}
          mode={mode}
          display="spinner"
          themeVariant={scheme}
          value={toInstant(value)}
          onValueChange={(_, instant) => choose(instant)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
