import type { ReactNode } from 'react';

import { ErrorNotice } from '../content/Notice';
import { NeedsConnectionHint } from './offline';
import type { QueryStatus } from './QueryView';
import { SkeletonRows } from './Skeleton';

interface InlineQueryFallbackProps {
  readonly query: QueryStatus;
  /** The number of skeleton rows. */
  readonly rowCount?: number;
}

/** `QueryFallback` for one section of a screen, with states that are one line high. */
export function InlineQueryFallback({ query, rowCount = 1 }: InlineQueryFallbackProps) {
  if (query.fetchStatus === 'paused') return <NeedsConnectionHint />;
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <SkeletonRows rowCount={rowCount} />;
}

interface InlineQueryViewProps<Data> extends InlineQueryFallbackProps {
  readonly query: QueryStatus & { readonly data: Data | undefined };
  readonly children: (data: Data) => ReactNode;
}

/** `QueryView` for one section of a screen. */
export function InlineQueryView<Data>({ query, rowCount, children }: InlineQueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return <InlineQueryFallback query={query} rowCount={rowCount} />;
}
