import { ScrollView, View } from 'react-native';

import { SCREEN_MARGIN, useBottomPadding } from '../screens/useBottomPadding';
import { EmptyState, NoResultsState, type EmptyStateProps } from '../states/EmptyState';
import { QueryFallback } from '../states/QueryView';
import { useRefreshControl } from '../states/useRefreshControl';
import { PagedRows, type PagedRowsProps } from './PagedRows';

interface PagedListProps<Item> extends Omit<PagedRowsProps<Item>, 'items'> {
  /** Usually `query.data`. Undefined shows the query's loading, offline or error state. */
  readonly items: readonly Item[] | undefined;
  readonly emptyState: EmptyStateProps;
  /** Shows "No results" in place of `emptyState`. */
  readonly isFiltered?: boolean;
}

/** A list of grouped rows with all of its states. Its screen needs `layout="fill"`. */
export function PagedList<Item extends { readonly id: string | number }>({
  items,
  emptyState,
  isFiltered = false,
  ...rowsProps
}: PagedListProps<Item>) {
  const { query, header } = rowsProps;
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();

  // The previous filter's rows stay while the next ones load, but are never shown as their result.
  const isObsolete =
    query.isPlaceholderData && (query.fetchStatus === 'paused' || items?.length === 0);
  const visibleItems = isObsolete ? undefined : items;
  if (visibleItems?.length) return <PagedRows {...rowsProps} items={visibleItems} />;

  const emptyContent = isFiltered ? <NoResultsState /> : <EmptyState {...emptyState} />;
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <View className="grow gap-4 pt-2">
        {header}
        {visibleItems ? emptyContent : <QueryFallback query={query} />}
      </View>
    </ScrollView>
  );
}
