import { formatNaira, type Item } from '@zagaye/contract';
import { useState } from 'react';
import { Photo } from '@/components/media';
import { Sheet } from '@/components/shared';
import { PagedList } from '@/components/shell';
import { EmptyState, Field, ListRow, SearchField } from '@/components/ui';
import { useSearch } from '@/hooks/forms';
import { useListShopItemsInfiniteQuery } from '@/store/market';
import { stockLabel } from '@/utils/market';
import { Gutter } from './Gutter';

interface ItemFieldProps {
  /** The shop whose items are offered. One that is sold out can't be chosen. */
  shopId: string;
  item: Item | undefined;
  onChange: (item: Item) => void;
  hint?: string;
  error?: string;
}

export function ItemField({ shopId, item, onChange, ...notes }: ItemFieldProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  function choose(chosen: Item) {
    setIsChoosing(false);
    onChange(chosen);
  }
  return (
    <Field label="Item" {...notes}>
      <ItemChoice item={item} onPress={() => setIsChoosing(true)} />
      <Sheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title="Your items"
        scroll={false}
      >
        <ItemChoices shopId={shopId} onChange={choose} />
      </Sheet>
    </Field>
  );
}

function ItemChoices({ shopId, onChange }: Pick<ItemFieldProps, 'shopId' | 'onChange'>) {
  const { search, field } = useSearch();
  const items = useListShopItemsInfiniteQuery({ id: shopId, search });
  return (
    <>
      <Gutter>
        <SearchField label="Search your items" {...field} />
      </Gutter>
      <PagedList
        query={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ItemChoice item={item} onPress={item.stock > 0 ? () => onChange(item) : undefined} />
        )}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="No items found"
            message="Add the item in My Shop first."
          />
        }
      />
    </>
  );
}

function ItemChoice({ item, onPress }: { item: Item | undefined; onPress?: () => void }) {
  return (
    <ListRow
      leading={<Photo url={item?.photos[0]} size="md" icon="pricetag-outline" />}
      title={item?.title ?? 'Pick an item'}
      subtitle={item && `${formatNaira(item.priceKobo)} · ${stockLabel(item.stock)}`}
      chevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
