import { useState } from 'react';
import { Gutter, MyShopPane, ShopsPane } from '@/components/market';
import { BuyingPane, SellingPane } from '@/components/orders';
import { OfflineNotice, TabHeader } from '@/components/shell';
import { IconButton, Screen, SearchField, SegmentedControl } from '@/components/ui';
import { useDebounced } from '@/hooks/useDebounced';
import type { TabProps } from '@/navigation/types';

const SEGMENTS = [
  { value: 'shops', label: 'Shops' },
  { value: 'buying', label: 'Buying' },
  { value: 'selling', label: 'Selling' },
  { value: 'myShop', label: 'My Shop' },
] as const;

export function MarketScreen({ route, navigation }: TabProps<'Market'>) {
  // A link can name any segment, real or not.
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment)?.value ?? 'shops';
  const [orderSearch, setOrderSearch] = useState<string>();
  const listsOrders = segment === 'buying' || segment === 'selling';
  const isSearching = listsOrders && orderSearch !== undefined;
  const settled = useDebounced(orderSearch?.trim());
  const search = isSearching ? settled : undefined;

  function show(chosen: typeof segment) {
    setOrderSearch(undefined);
    navigation.setParams({ segment: chosen });
  }

  const searchToggle = isSearching ? (
    <IconButton icon="close" label="Close search" onPress={() => setOrderSearch(undefined)} />
  ) : (
    <IconButton icon="search-outline" label="Search orders" onPress={() => setOrderSearch('')} />
  );

  return (
    <Screen header={<TabHeader title="Market" actions={listsOrders && searchToggle} />}>
      <OfflineNotice />
      <Gutter>
        <SegmentedControl
          label="Market sections"
          options={SEGMENTS}
          value={segment}
          onChange={show}
        />
        {isSearching && (
          <SearchField
            autoFocus
            label="Order number or name"
            value={orderSearch}
            onChangeText={setOrderSearch}
          />
        )}
      </Gutter>
      {segment === 'shops' && <ShopsPane onOpenShop={() => show('myShop')} />}
      {segment === 'buying' && <BuyingPane search={search} onBrowse={() => show('shops')} />}
      {segment === 'selling' && <SellingPane search={search} onOpenShop={() => show('myShop')} />}
      {segment === 'myShop' && <MyShopPane />}
    </Screen>
  );
}
