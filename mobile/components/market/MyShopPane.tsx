import { formatNaira, type Item, type Shop } from '@zagaye/contract';
import { useState } from 'react';
import { Photo } from '@/components/media';
import { PagedList } from '@/components/shell';
import { EmptyState, IconButton, ListRow, QueryState } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useGetMyShopQuery, useListShopItemsInfiniteQuery } from '@/store/market';
import { itemsOf } from '@/store/pages';
import { stockLabel } from '@/utils/market';
import { ItemActions } from './ItemActions';
import { MyShopHeader } from './MyShopHeader';

export function MyShopPane() {
  const navigation = useAppNavigation();
  const myShop = useGetMyShopQuery();
  return (
    <QueryState query={myShop}>
      {(shop) =>
        shop ? (
          <MyItems shop={shop} />
        ) : (
          <EmptyState
            icon="storefront-outline"
            title="Sell on Zagaye"
            message="List what you sell, take orders in your chats, and get paid straight into your wallet."
            action={{
              label: 'Open a shop',
              onPress: () => navigation.navigate('ShopEditor', {}),
            }}
          />
        )
      }
    </QueryState>
  );
}

function MyItems({ shop }: { shop: Shop }) {
  const navigation = useAppNavigation();
  const items = useListShopItemsInfiniteQuery({ id: shop.id });
  const [chosen, setChosen] = useState<Item | null>(null);
  return (
    <>
      <PagedList
        query={items}
        keyExtractor={(item) => item.id}
        header={<MyShopHeader shop={shop} hasItems={itemsOf(items.currentData).length > 0} />}
        renderItem={({ item }) => (
          <ListRow
            leading={<Photo url={item.photos[0]} size="md" icon="pricetag-outline" />}
            title={item.title}
            subtitle={`${item.hidden ? 'Hidden · ' : ''}${formatNaira(item.priceKobo)} · ${stockLabel(item.stock)}`}
            subtitleIcon={item.hidden ? 'eye-off-outline' : undefined}
            subtitleLines={2}
            onPress={() => navigation.navigate('ItemEditor', { item })}
            action={
              <IconButton
                icon="ellipsis-vertical"
                tone="secondary"
                label={`Options for ${item.title}`}
                onPress={() => setChosen(item)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="Your shop is open"
            message="Buyers can order as soon as there is something in it."
            action={{
              label: 'Add your first item',
              onPress: () => navigation.navigate('ItemEditor', {}),
            }}
          />
        }
      />
      {chosen && <ItemActions item={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
