import { render, screen } from '@testing-library/react-native';
import { ListCell } from '@/components/ui/VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 64 } } };

test('a layout event queued before a cell was recycled reaches only its new handler', () => {
  const [oldHandler, newHandler] = [jest.fn(), jest.fn()];
  render(<ListCell onLayout={oldHandler} />);
  const deliverQueuedEvent = screen.root.props.onLayout;

  screen.rerender(<ListCell onLayout={newHandler} />);
  deliverQueuedEvent(LAYOUT_EVENT);

  expect(oldHandler).not.toHaveBeenCalled();
  expect(newHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('a layout event queued before a cell was unmounted is dropped', () => {
  const handler = jest.fn();
  render(<ListCell onLayout={handler} />);
  const deliverQueuedEvent = screen.root.props.onLayout;

  screen.unmount();
  deliverQueuedEvent(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
