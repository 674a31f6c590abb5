import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useStyles, useTheme, type Theme } from '@/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MAX_FONT_SCALE } from '../Text';
import { bareInput } from './Field';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder' | 'onSubmitEditing'
> {
  /** Its name for a screen reader, and its placeholder unless one is given. */
  label?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label = 'Search', ...input }: SearchFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search-outline" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          tone="secondary"
          label="Clear"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    box: {
      minHeight: theme.sizes.touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.sm,
      paddingLeft: theme.spacing.md,
      borderRadius: theme.radii.md,
      backgroundColor: theme.colors.field,
    },
    focused: {
      outlineStyle: 'solid',
      outlineWidth: theme.sizes.focusRing,
      outlineOffset: -theme.sizes.focusRing,
      outlineColor: theme.colors.accent,
    },
    input: bareInput(theme),
  });
