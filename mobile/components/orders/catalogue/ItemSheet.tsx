import { formatNaira, type Item } from '@zagaye/contract';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Photo, PhotoViewer } from '@/components/media';
import { Sheet } from '@/components/shared';
import { Row, Text, Touchable } from '@/components/ui';
import type { Basket } from '@/hooks/orders';
import { useTheme } from '@/theme';
import { describeStock } from '../wording';
import { AddControl } from './AddControl';

interface ItemSheetProps {
  item: Item;
  basket: Basket;
  onClose: () => void;
}

/** All of an item's photos, and its description. */
export function ItemSheet({ item, basket, onClose }: ItemSheetProps) {
  const { sizes } = useTheme();
  const [enlarged, setEnlarged] = useState<string | null>(null);
  return (
    <Sheet
      visible
      title={item.title}
      subtitle={describeStock(item.stock)}
      onClose={onClose}
      footer={
        <Row justify="space-between">
          <Text variant="title">{formatNaira(item.priceKobo)}</Text>
          <AddControl item={item} basket={basket} />
        </Row>
      }
    >
      {item.photos.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row>
            {item.photos.map((url, index) => (
              <Touchable
                key={url}
                label={`Photo ${index + 1} of ${item.photos.length}`}
                onPress={() => setEnlarged(url)}
              >
                <Photo url={url} size={sizes.thumbnail.lg * 2} />
              </Touchable>
            ))}
          </Row>
        </ScrollView>
      )}
      <Text tone={item.description ? 'text' : 'secondary'}>
        {item.description || 'Ask the seller for more about this item.'}
      </Text>
      <PhotoViewer url={enlarged} onClose={() => setEnlarged(null)} />
    </Sheet>
  );
}
