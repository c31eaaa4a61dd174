import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorNotice } from '../content/Notice';
import { Spinner } from '../content/Spinner';
import { SectionLabel } from '../layout/Section';
import { SCREEN_MARGIN, useBottomPadding } from '../screens/useBottomPadding';
import { useScrollDivider } from '../screens/useScrollDivider';
import { NeedsConnectionHint } from '../states/offline';
import { RefreshFailedNotice, type QueryStatus } from '../states/QueryView';
import { useRefreshControl } from '../states/useRefreshControl';
import { buildListEntries, type ListEntry } from './listEntries';

/** The result of `usePagedQuery`, or of `useQuery` for a list that has one page. */
interface ListQuery extends QueryStatus {
  readonly isPlaceholderData: boolean;
  readonly hasNextPage?: boolean;
  readonly isFetchNextPageError?: boolean;
  readonly fetchNextPage?: () => Promise<unknown>;
}

export interface PagedRowsProps<Item> {
  readonly query: ListQuery;
  readonly items: readonly Item[];
  /** Returns a `Row`. Rows are recycled, so they must hold no state of their own. */
  readonly renderRow: (item: Item) => ReactNode;
  /** Groups consecutive items under a label, such as `formatDay(item.created_at)`. */
  readonly getSectionLabel?: (item: Item) => string;
  /** Identifies the search, filters and branch. A change scrolls back to the first row. */
  readonly filterKey?: string;
  /** Content that scrolls with the list, above its rows and its states. */
  readonly header?: ReactNode;
}

/** The rows of a `PagedList`. Scrolling to their end loads the next page. */
export function PagedRows<Item extends { readonly id: string | number }>({
  query,
  items,
  renderRow,
  getSectionLabel,
  filterKey,
  header,
}: PagedRowsProps<Item>) {
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const { divider, handleScroll } = useScrollDivider();
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPageRequest(query, items.length);
  const paddingBottom = useBottomPadding();

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [filterKey]);

  function renderEntry({ item: entry, index }: { item: ListEntry<Item>; index: number }) {
    if (entry.type === 'label') {
      return (
        <SectionLabel label={entry.label} className={`pb-3 ${index === 0 ? 'pt-0.5' : 'pt-5'}`} />
      );
    }
    const topClassName = entry.isFirst ? 'rounded-t-group border-t' : '';
    const bottomClassName = entry.isLast ? 'rounded-b-group' : '';
    return (
      <View
        className={`overflow-hidden border-x border-b border-border bg-surface ${topClassName} ${bottomClassName}`}>
        {renderRow(entry.item)}
      </View>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={buildListEntries(items, getSectionLabel)}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        ListHeaderComponent={<ListHeader query={query}>{header}</ListHeader>}
        ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
        onEndReached={requestNextPage}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // The default would keep a newly saved first row scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
      />
      {divider}
    </View>
  );
}

/** Defers the next page until a running refetch ends, because fetching it would cancel that. */
function useNextPageRequest(query: ListQuery, itemCount: number): () => void {
  const [requestedAtItemCount, setRequestedAtItemCount] = useState<number>();
  const { fetchNextPage, hasNextPage, fetchStatus, isFetchNextPageError } = query;
  const shouldFetch =
    requestedAtItemCount === itemCount &&
    hasNextPage &&
    fetchStatus === 'idle' &&
    !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage?.();
  }, [shouldFetch, fetchNextPage]);

  return () => setRequestedAtItemCount(itemCount);
}

function ListHeader({
  query,
  children,
}: {
  readonly query: ListQuery;
  readonly children: ReactNode;
}) {
  const hasRefreshFailed = query.error !== null && !query.isFetchNextPageError;
  return (
    <View className={`gap-4 pt-2 ${hasRefreshFailed || children ? 'pb-4' : 'pb-0'}`}>
      {children}
      {hasRefreshFailed && <RefreshFailedNotice query={query} />}
    </View>
  );
}

function NextPageStatus({ query }: { readonly query: ListQuery }) {
  const hasFailed = query.isFetchNextPageError && query.fetchStatus === 'idle';
  const progress = query.fetchStatus === 'paused' ? <NeedsConnectionHint /> : <Spinner />;
  return (
    <View className="pt-4">
      {hasFailed ? (
        <ErrorNotice error={query.error} onRetry={() => void query.fetchNextPage?.()} />
      ) : (
        progress
      )}
    </View>
  );
}
