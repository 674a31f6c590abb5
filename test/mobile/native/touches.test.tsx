import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, NativeModules, Pressable } from 'react-native';
import { Sheet } from '@/components/shared';
import { PinPad, Text } from '@/components/ui';
import { createPhone, pass, renderPart } from '../../support/app';
import { openCircle } from '../circles/steps';

function findHostAncestor(element, predicate) {
  const { parent } = element;
  return typeof parent.type === 'string' && predicate(parent.props)
    ? parent
    : findHostAncestor(parent, predicate);
}

test('a touch on a sheet does not reach the pressable that renders it', async () => {
  await renderPart(
    createPhone(),
    <Pressable testID="message-row" accessible={false} onLongPress={() => {}}>
      <Sheet visible title="Delivery" onClose={() => {}}>
        <Text>Sheet content</Text>
      </Sheet>
    </Pressable>,
  );

  // Modal's mock omits the responder that the real one has.
  const responder = findHostAncestor(
    screen.getByText('Sheet content'),
    (props) => props.onRequestClose || props.onStartShouldSetResponder?.(),
  );

  expect(responder).not.toBe(screen.getByTestId('message-row'));
});

test('round headers are rendered at their position after a native-driven scroll', async () => {
  const { startListeningToAnimatedNodeValue } = NativeModules.NativeAnimatedModule;
  startListeningToAnimatedNodeValue.mockClear();
  await openCircle();

  for (const [tag] of startListeningToAnimatedNodeValue.mock.calls) {
    await act(async () => DeviceEventEmitter.emit('onAnimatedValueUpdate', { tag, value: 96 }));
  }
  await pass(200);

  const header = screen.getByLabelText(/^Round 4,/);
  const strip = findHostAncestor(header, ({ style }) => style?.transform);
  expect(strip).toHaveStyle({ transform: [{ translateX: -96 }] });
});

test('the PIN pad dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await renderPart(createPhone(), <PinPad onComplete={() => {}} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
