import { formatNaira, type Item } from '@zagaye/contract';
import { Sheet } from '@/components/shared';
import { Button, Stack, Text } from '@/components/ui';
import { stockLabel } from '@/utils/market';
import { PhotoStrip } from './PhotoStrip';

interface ItemSheetProps {
  item: Item;
  onClose: () => void;
  /** Left out for the seller herself. */
  onOrder?: () => void;
}

export function ItemSheet({ item, onClose, onOrder }: ItemSheetProps) {
  return (
    <Sheet
      visible
      title={item.title}
      onClose={onClose}
      footer={
        onOrder &&
        item.stock > 0 && <Button label="Order this" icon="bag-handle-outline" onPress={onOrder} />
      }
    >
      <PhotoStrip urls={item.photos} />
      <Stack>
        <Text variant="largeTitle">{formatNaira(item.priceKobo)}</Text>
        <Text variant="subhead" tone={item.stock > 0 ? 'secondary' : 'late'}>
          {stockLabel(item.stock)}
        </Text>
      </Stack>
      {item.description ? <Text>{item.description}</Text> : null}
    </Sheet>
  );
}
