import type { ReactNode } from 'react';

import { ErrorNotice } from '../content/Notice';
import { NeedsConnectionHint } from './offline';
import type { QueryStatus } from './QueryView';
import { SkeletonRows } from './Skeleton';

interface InlineQueryViewProps<Data> {
  readonly query: QueryStatus & { readonly data: Data | undefined };
  /** The number of skeleton rows. */
  readonly rowCount?: number;
  readonly children: (data: Data) => ReactNode;
}

/** `QueryView` for one section of a screen, with states that are one line high. */
export function InlineQueryView<Data>({
  query,
  rowCount = 1,
  children,
}: InlineQueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') return <NeedsConnectionHint />;
  if (query.error) return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
  return <SkeletonRows rowCount={rowCount} />;
}
