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
  /** Scrolls with the rows, and also stands above the loading, error and empty states. */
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

  const placeholder = (
    <QueryState query={{ ...query, data: query.currentData }}>
      {() => (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          {header}
          {empty}
        </ScrollView>
      )}
    </QueryState>
  );
  // The header is drawn before the first page arrives, and stays mounted when it does.
  const hasOnlyHeader = header && !query.currentData;
  if (items.length === 0 && !query.hasNextPage && !hasOnlyHeader) return placeholder;

  return (
    <VirtualList
      data={items}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // Holding the rows still would leave a new first row out of sight, above them.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={hasOnlyHeader ? placeholder : more}
      {...list}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grow: { flexGrow: 1 },
    more: { alignItems: 'center', padding: spacing.sm },
  });
