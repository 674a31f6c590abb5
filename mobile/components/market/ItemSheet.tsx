import { formatNaira, type Item } from '@zagaye/contract';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/shared';
import { Row, Stack, Text } from '@/components/ui';
import { PhotoStrip } from './PhotoStrip';
import { StockLabel } from './StockLabel';

interface ItemSheetProps {
  item: Item;
  /** The control that orders the item, rendered beside its price. */
  action: ReactNode;
  onClose: () => void;
}

export function ItemSheet({ item, action, onClose }: ItemSheetProps) {
  return (
    <Sheet
      visible
      title="About this item"
      onClose={onClose}
      footer={
        <Row>
          <Stack fill>
            <Text variant="title">{formatNaira(item.priceKobo)}</Text>
            <StockLabel item={item} />
          </Stack>
          {action}
        </Row>
      }
    >
      <PhotoStrip urls={item.photos} />
      {/* Not the sheet's title, which is truncated: the buyer must be able to read all of it. */}
      <Stack gap="xs">
        <Text variant="headline">{item.title}</Text>
        {item.description ? <Text tone="secondary">{item.description}</Text> : null}
      </Stack>
    </Sheet>
  );
}
