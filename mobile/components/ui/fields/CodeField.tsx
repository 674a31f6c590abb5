import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Text } from '../Text';
import { bareInput, Field, useFieldBox, type FieldProps } from './Field';

const CODE_LENGTH = 6;

interface CodeFieldProps extends FieldProps {
  value: string;
  /** Gets digits only, however the code was typed or pasted. */
  onChangeText: (code: string) => void;
  /** Called when the sixth digit arrives. */
  onComplete?: (code: string) => void;
  /** Opens the keyboard at once. */
  autoFocus?: boolean;
}

/** One unseen input lies over six boxes, so that pasting and SMS autofill work as usual. */
export function CodeField({
  value,
  onChangeText,
  onComplete,
  autoFocus,
  ...field
}: CodeFieldProps) {
  const styles = useStyles(createStyles);
  const [focused, setFocused] = useState(false);
  const caret = Math.min(value.length, CODE_LENGTH - 1);

  function change(text: string) {
    const digits = text.replace(/\D/g, '');
    // Digits that do not fit start a new code, as when the right one is pasted after a wrong one.
    const start = digits.length > CODE_LENGTH && digits.startsWith(value) ? value.length : 0;
    const code = digits.slice(start, start + CODE_LENGTH);
    if (digits === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              focused={focused && index === caret}
              error={field.error}
            />
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

function DigitBox({ digit, ...state }: { digit?: string; focused: boolean; error?: string }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[useFieldBox(state), styles.box]}>
      <Text variant="digit" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: theme.spacing.sm },
    box: { flex: 1, minHeight: theme.sizes.key, justifyContent: 'center', paddingHorizontal: 0 },
    // iOS sends no touches to a view that is wholly transparent.
    input: { ...bareInput(theme), color: 'transparent', opacity: 0.02 },
  });
