import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastOutlet, useLayer } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';

interface OverlayProps extends PropsWithChildren {
  /** The dialog's name for a screen reader. */
  label: string;
  /** Where the content sits. */
  placement: 'bottom' | 'centre';
  /** Called for the backdrop, Android's back button, Escape and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** The dimmed layer under sheets and dialogs, which keeps them in the column and off the keyboard. */
export function Overlay(props: OverlayProps) {
  const navigation = use(NavigationContext);
  const [isBlurred, setIsBlurred] = useState(false);

  // A link or notification can push a screen while this is open. iOS would leave the overlay above
  // that screen, and Android would dismiss its window without telling React.
  useEffect(() => navigation?.addListener('blur', () => setIsBlurred(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsBlurred(false)), [navigation]);

  return isBlurred ? null : <OverlayWindow {...props} />;
}

function OverlayWindow({ label, placement, onClose, children }: OverlayProps) {
  const styles = useStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const { covered } = useLayer();
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const layer = (
    <KeyboardAvoidingView
      behavior="padding"
      // The content has its own bottom inset, which the keyboard may cover.
      keyboardVerticalOffset={-bottom}
      onAccessibilityEscape={onClose}
      style={styles.scrim}
    >
      {/* Not a Pressable, which would take the focus ahead of the content. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.column, styles[placement], { paddingTop: top }]}>
        {children}
        {!covered && <ToastOutlet />}
      </View>
    </KeyboardAvoidingView>
  );

  // iOS presents one Modal at a time and drops the second, such as a question asked from a sheet.
  if (Platform.OS === 'ios')
    return (
      // Unlike Modal, it lets touches bubble to React ancestors, such as a message's long press.
      <View onStartShouldSetResponder={() => true} style={styles.touchBoundary}>
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{layer}</FullWindowOverlay>
      </View>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Web only, where stacked modals are sibling portals. On Android each modal is its own window,
      // and the upper one is a React descendant of this one.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={() => onClose()}
    >
      {layer}
    </Modal>
  );
}

const createStyles = ({ colors, sizes }: Theme) =>
  StyleSheet.create({
    touchBoundary: { position: 'absolute' },
    scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
    column: { flex: 1, width: '100%', maxWidth: sizes.column, pointerEvents: 'box-none' },
    bottom: { justifyContent: 'flex-end' },
    centre: { justifyContent: 'center', alignItems: 'center' },
  });
