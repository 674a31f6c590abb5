import { PagedList } from '@/components/shell';
import { EmptyState, SearchField } from '@/components/ui';
import { useSearch } from '@/hooks/forms';
import { useListShopsInfiniteQuery } from '@/store/market';
import { Gutter } from './Gutter';
import { ShopCard } from './ShopCard';

interface ShopsPaneProps {
  /** Offered while the market has no shops. */
  onOpenShop: () => void;
}

export function ShopsPane({ onOpenShop }: ShopsPaneProps) {
  const { search, field } = useSearch();
  const shops = useListShopsInfiniteQuery({ search });
  return (
    <>
      <Gutter>
        <SearchField label="Search shops and items" {...field} />
      </Gutter>
      <PagedList
        query={shops}
        keyExtractor={(shop) => shop.id}
        renderItem={({ item }) => (
          <Gutter>
            <ShopCard shop={item} />
          </Gutter>
        )}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title="Nothing found"
              message="Try the name of another shop or item."
            />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title="No shops yet"
              message="Be the first to sell here."
              action={{ label: 'Start selling', onPress: onOpenShop }}
            />
          )
        }
      />
    </>
  );
}
