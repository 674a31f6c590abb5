import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { haptics, listenForKeys } from '@/services/device';
import { useStyles, type Theme } from '@/theme';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const PIN_LENGTH = 4;
const DIGIT_ROWS = ['123', '456', '789'];
const ERASE = 'Backspace';
const SHORT_SCREEN_HEIGHT = 700;

interface PinPadProps {
  /** Gets the four digits, which the pad then forgets. */
  onComplete: (pin: string) => void;
  /** The prompt above the dots. */
  title?: string;
  /** Why the last PIN was refused. Hidden while the next one is being typed. */
  error?: string;
  /** Shows a spinner in place of the dots and ignores keys. */
  busy?: boolean;
  /** Dims the keys and ignores them. */
  disabled?: boolean;
}

export function PinPad({
  onComplete,
  title = 'Enter your PIN',
  error,
  busy,
  disabled,
}: PinPadProps) {
  const styles = useStyles(createStyles);
  const short = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const navigation = use(NavigationContext);
  // A ref, so that keys pressed faster than the screen redraws all count.
  const digits = useRef('');
  const [entered, setEntered] = useState(0);
  const locked = busy || disabled;
  useErrorAnnouncement(error);

  function press(key: string) {
    if (locked) return;
    haptics.tap();
    const pin = key === ERASE ? digits.current.slice(0, -1) : digits.current + key;
    digits.current = pin.length === PIN_LENGTH ? '' : pin;
    setEntered(digits.current.length);
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  const onHardwareKey = useEffectEvent((key: string) => {
    // A pad on a screen that another now covers must not hear that screen's PIN.
    if (navigation?.isFocused() === false) return;
    if (key === ERASE || /^\d$/.test(key)) press(key);
  });
  useEffect(() => listenForKeys((key) => onHardwareKey(key)), []);
  // A text field on the previous screen may still have focus, and its keyboard would cover the pad.
  useEffect(() => Keyboard.dismiss(), []);

  const slot = [styles.slot, !short && styles.tall];
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      disabled={locked}
      onPress={() => press(digit)}
      style={[slot, styles.key]}
    >
      <Text variant="digit" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View role="group" aria-label="PIN pad" style={styles.stack}>
      <Text variant="headline" align="center">
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={busy ? 'Checking' : `${entered} of ${PIN_LENGTH} digits entered`}
        aria-live="polite"
        style={styles.dots}
      >
        {busy ? (
          <Spinner />
        ) : (
          Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < entered && styles.filled]} />
          ))
        )}
      </View>
      <View style={!short && styles.errorLine}>
        {error && !busy ? (
          <Text
            role="alert"
            aria-live="assertive"
            variant="footnote"
            tone="late"
            align="center"
            style={entered > 0 && styles.stale}
          >
            {error}
          </Text>
        ) : null}
      </View>
      <View style={[styles.stack, locked && styles.locked]}>
        {DIGIT_ROWS.map((row) => (
          <View key={row} style={styles.row}>
            {[...row].map(digitKey)}
          </View>
        ))}
        <View style={styles.row}>
          <View style={slot} />
          {digitKey('0')}
          <Touchable
            label="Delete last digit"
            disabled={locked}
            onPress={() => press(ERASE)}
            style={slot}
          >
            <Icon name="backspace-outline" size="lg" />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, sizes, type, opacity }: Theme) =>
  StyleSheet.create({
    stack: { alignSelf: 'stretch', gap: spacing.sm },
    dots: {
      height: sizes.icon.lg,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
    },
    dot: {
      width: sizes.icon.sm,
      height: sizes.icon.sm,
      borderRadius: radii.pill,
      borderWidth: sizes.border,
      borderColor: colors.secondary,
    },
    filled: { borderColor: colors.accent, backgroundColor: colors.accent },
    errorLine: { minHeight: type.footnote.lineHeight },
    // It keeps its room, so that the keys do not move under a thumb.
    stale: { opacity: 0 },
    locked: { opacity: opacity.disabled },
    row: { flexDirection: 'row', gap: spacing.sm },
    slot: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
    tall: { minHeight: sizes.key },
    key: { backgroundColor: colors.card },
  });
