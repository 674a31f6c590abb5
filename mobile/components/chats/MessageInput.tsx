import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/ui';
import { bareInput } from '@/components/ui/fields/Field';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useStyles, useTheme, type Theme } from '@/theme';

const LINES_SHOWN = 5;

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A field that grows with its text. A browser's does not by itself, so an unseen copy sets the height. */
export function MessageInput({ value, onChangeText }: MessageInputProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.box}>
      <Text aria-hidden numberOfLines={LINES_SHOWN} style={styles.copy}>
        {`${value}\u200b`}
      </Text>
      <TextInput
        multiline
        aria-label="Message"
        placeholder="Message"
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const createStyles = (theme: Theme) => {
  const { lineHeight } = theme.type.body;
  const paddingVertical = (theme.sizes.touch - lineHeight) / 2;
  return StyleSheet.create({
    box: { flex: 1, paddingVertical },
    copy: { opacity: 0 },
    input: { ...bareInput(theme), lineHeight, paddingVertical },
  });
};
