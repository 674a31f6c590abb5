import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useStyles, useTheme, type Theme } from '@/theme';
import { MAX_FONT_SCALE, Text } from '../Text';
import { bareInput, Field, useFieldBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Fixed text before what is typed, such as ₦. */
  prefix?: string;
  /** For moving the focus here. */
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused, error });
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={box}>
        {prefix ? <Text variant="headline">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            input.editable === false && styles.locked,
          ]}
          {...input}
        />
      </View>
    </Field>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    input: bareInput(theme),
    multiline: {
      minHeight: theme.sizes.control * 2,
      paddingVertical: theme.spacing.md,
      textAlignVertical: 'top',
    },
    locked: { color: theme.colors.secondary },
  });
