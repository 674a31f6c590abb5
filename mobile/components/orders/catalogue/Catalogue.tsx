import { formatNaira, type Item } from '@zagaye/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemSheet } from '@/components/market/ItemSheet';
import { StockLabel } from '@/components/market/StockLabel';
import { Photo } from '@/components/media';
import { PagedList } from '@/components/shell';
import { EmptyState, Row, SearchField, Stack, Text, Touchable } from '@/components/ui';
import { useSearch } from '@/hooks/forms';
import type { Basket } from '@/hooks/orders';
import { useListShopItemsInfiniteQuery } from '@/store/market';
import { itemsOf } from '@/store/pages';
import { useStyles, type Theme } from '@/theme';
import { AddControl } from './AddControl';

const SEARCHABLE_FROM = 10;

interface CatalogueProps {
  shopId: string;
  basket: Basket;
  /** The item that the list opens at. */
  firstItemId?: string;
  /** What to do about a shop with no items. */
  emptyMessage: string;
}

export function Catalogue({ shopId, basket, firstItemId, emptyMessage }: CatalogueProps) {
  const styles = useStyles(createStyles);
  const [opened, setOpened] = useState<Item>();
  const { search, field } = useSearch();
  const query = useListShopItemsInfiniteQuery({ id: shopId, search });
  const items = itemsOf(query.data);
  const firstIndex = items.findIndex(({ id }) => id === firstItemId);

  const renderItem = ({ item }: { item: Item }) => (
    <Row style={styles.row}>
      <Touchable style={styles.item} onPress={() => setOpened(item)}>
        <Photo url={item.photos[0] ?? null} size="md" icon="pricetag-outline" />
        <Stack fill>
          <Text variant="subhead" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="subhead" weight="semibold">
            {formatNaira(item.priceKobo)}
          </Text>
          <StockLabel item={item} />
        </Stack>
      </Touchable>
      <AddControl item={item} basket={basket} />
    </Row>
  );

  return (
    <>
      {(field.value !== '' || search || items.length >= SEARCHABLE_FROM) && (
        <View style={styles.row}>
          <SearchField label="Search this shop" {...field} />
        </View>
      )}
      <PagedList
        query={query}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        initialScrollIndex={firstIndex > 0 && !search ? firstIndex : undefined}
        empty={
          search ? (
            <EmptyState icon="search-outline" title="No items found" message="Try another word." />
          ) : (
            <EmptyState icon="pricetags-outline" title="No items yet" message={emptyMessage} />
          )
        }
      />
      {opened && (
        <ItemSheet
          item={opened}
          action={<AddControl item={opened} basket={basket} />}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  });
