import type { Item, Shop } from '@zagaye/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ShopSheet } from '@/components/orders';
import { PagedList } from '@/components/shell';
import { Button, EmptyState, Touchable } from '@/components/ui';
import { useMe } from '@/hooks';
import { useListShopItemsInfiniteQuery } from '@/store/market';
import { useStyles, type Theme } from '@/theme';
import { ItemSheet } from './ItemSheet';
import { ItemTile } from './ItemTile';
import { ShopFront } from './ShopFront';
import { StockLabel } from './StockLabel';

/** A shop's items as a grid. Each opens its details, and from there an order. */
export function ShopWindow({ shop }: { shop: Shop }) {
  const styles = useStyles(createStyles);
  const isMine = useMe().id === shop.ownerId;
  const items = useListShopItemsInfiniteQuery({ id: shop.id });
  const [opened, setOpened] = useState<{ item: Item; sheet: 'details' | 'order' } | null>(null);
  const close = () => setOpened(null);
  return (
    <>
      <PagedList
        query={items}
        numColumns={2}
        keyExtractor={(item) => item.id}
        header={<ShopFront shop={shop} />}
        renderItem={({ item, index }) => (
          <Touchable
            onPress={() => setOpened({ item, sheet: 'details' })}
            style={[styles.cell, index % 2 === 0 ? styles.left : styles.right]}
          >
            <ItemTile item={item} />
            <StockLabel item={item} />
          </Touchable>
        )}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="Nothing for sale yet"
            message="Items will show here once they are listed."
          />
        }
      />
      {opened?.sheet === 'details' && (
        <ItemSheet
          item={opened.item}
          onClose={close}
          action={
            !isMine &&
            opened.item.stock > 0 && (
              <Button
                small
                label="Order this"
                onPress={() => setOpened({ ...opened, sheet: 'order' })}
              />
            )
          }
        />
      )}
      <ShopSheet
        shopId={shop.id}
        visible={opened?.sheet === 'order'}
        firstItemId={opened?.item.id}
        onClose={close}
      />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    cell: { paddingHorizontal: spacing.md / 2, paddingBottom: spacing.lg },
    left: { paddingLeft: spacing.lg },
    right: { paddingRight: spacing.lg },
  });
