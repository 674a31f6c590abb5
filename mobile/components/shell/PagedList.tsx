import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Button, QueryState, VirtualList } from '@/components/ui';
import { usePagedItems, useRefresh } from '@/hooks';
import type { PagedQuery } from '@/hooks/usePagedItems';
import { useStyles, useTheme, type Theme } from '@/theme';

interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** The result of a paged endpoint's hook. */
  query: PagedQuery<Item>;
  /** An EmptyState, for a list with no rows. */
  empty: ReactElement;
  /** Scrolls with the rows, and also stands above `empty`. */
  header?: ReactElement;
  keyExtractor: (item: Item) => string;
}

/** A server list with its loading, empty and error states, pull-to-refresh and further pages. */
export function PagedList<Item>({ query, empty, header, ...list }: PagedListProps<Item>) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { items, loadMore } = usePagedItems(query);
  const refreshControl = (
    <RefreshControl {...useRefresh(query)} tintColor={colors.accent} colors={[colors.accentFill]} />
  );
  // Reaching the end loads the next page; the button is for when that failed.
  const more = query.hasNextPage ? (
    <View style={styles.more}>
      <Button
        small
        variant="ghost"
        label="Show more"
        busy={query.isFetchingNextPage}
        onPress={loadMore}
      />
    </View>
  ) : null;

  return (
    <QueryState query={{ ...query, data: query.currentData }}>
      {() =>
        items.length === 0 && !query.hasNextPage ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            {header}
            {empty}
          </ScrollView>
        ) : (
          <VirtualList
            data={items}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            // Holding the rows still would leave a new first row out of sight, above them.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListFooterComponent={more}
            {...list}
          />
        )
      }
    </QueryState>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grow: { flexGrow: 1 },
    more: { alignItems: 'center', padding: spacing.sm },
  });
