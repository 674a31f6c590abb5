import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardAvoidingView, KeyboardContext } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '@/components/shared';
import { Screen } from '@/components/ui';
import { ThemeProvider } from '@/theme';
import { pass } from '../../support/app';

// The library's own mock does no layout, so these tests use the real one over a stub native module.
jest.mock('react-native-keyboard-controller', () => {
  jest.requireActual('react-native').NativeModules.KeyboardController = {
    addListener() {},
    removeListeners() {},
    setInputMode() {},
    setDefaultMode() {},
    getConstants: () => ({}),
  };
  return jest.requireActual('react-native-keyboard-controller');
});

const WINDOW_HEIGHT = Dimensions.get('window').height;
const KEYBOARD_HEIGHT = 300;
const KEYBOARD_TOP = WINDOW_HEIGHT - KEYBOARD_HEIGHT;
const INSETS = { top: 24, bottom: 48, left: 0, right: 0 };

/** Returns the y coordinate at which the keyboard-avoiding view's content ends. */
async function measureContentBottom(element, frame: { top: number; bottom: number }) {
  const openKeyboard = {
    reanimated: { height: { value: -KEYBOARD_HEIGHT }, progress: { value: 1 } },
    setKeyboardHandlers: () => () => {},
  };
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <KeyboardContext value={openKeyboard}>
        <ThemeProvider>{element}</ThemeProvider>
      </KeyboardContext>
    </SafeAreaInsetsContext>,
  );
  const [view] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const layout = { x: 0, y: frame.top, width: 360, height: frame.bottom - frame.top };
  await act(async () => view.props.onLayout({ nativeEvent: { layout } }));
  await pass(200);
  return frame.bottom - getAnimatedStyle(view).paddingBottom;
}

test('the content of a screen, such as the chat composer, ends at the top of the keyboard', async () => {
  const frame = { top: INSETS.top, bottom: WINDOW_HEIGHT - INSETS.bottom };
  expect(await measureContentBottom(<Screen />, frame)).toBe(KEYBOARD_TOP);
});

test('the keyboard covers only the bottom inset of a sheet', async () => {
  const sheet = <Sheet visible title="Place a bid" onClose={() => {}} />;
  const frame = { top: 0, bottom: WINDOW_HEIGHT };
  expect(await measureContentBottom(sheet, frame)).toBe(KEYBOARD_TOP + INSETS.bottom);
});
