import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** The app's FlashList. Use it for every list, so that each gets `ListCell`. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}

/**
 * Sends a late layout event to the cell's current `onLayout`. A previous one holds the cell's old
 * index, and throws if the list has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
