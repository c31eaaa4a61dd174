import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isTransientError } from '@/api';
import { useTranslation } from '@/i18n';

import { Notice } from '../content/Notice';
import { ErrorState, OfflineState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

export interface QueryStatus extends Pick<UseQueryResult, 'error' | 'fetchStatus'> {
  readonly refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  readonly query: QueryStatus;
  readonly skeleton?: ReactNode;
}

/** Shows why a query has no data: it is offline, failed or still loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (query.fetchStatus === 'paused') return <OfflineState />;
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton ?? <SkeletonRows />;
}

export function RefreshFailedNotice({ query }: { readonly query: QueryStatus }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  readonly query: QueryStatus & { readonly data: Data | undefined };
  readonly children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  // Loaded data outlives a connection failure, but not a refusal such as a 404.
  const isRefused = query.error !== null && !isTransientError(query.error);
  if (query.data === undefined || isRefused)
    return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {query.error && <RefreshFailedNotice query={query} />}
      {children(query.data)}
    </>
  );
}
