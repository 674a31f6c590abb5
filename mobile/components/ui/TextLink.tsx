import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  /** The colour of the words. */
  tone?: Tone;
  /** Applied to the touch target. */
  style?: StyleProp<ViewStyle>;
}

/** A button of bare words, which line up with the text around them: "Verify more". */
export function TextLink({ label, onPress, tone = 'accent', style }: TextLinkProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.link, style]}>
      <Text variant="subhead" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center' } });
