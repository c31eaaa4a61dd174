import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType } from 'react';

import type { BankAccount } from '@/api';
import { EmptyState, QueryFallback, StackScreen } from '@/components';
import { useTranslation } from '@/i18n';

import { useAccounts } from './queries';

export interface AccountProps {
  readonly account: BankAccount;
}

/** Renders `screen` for the account that the route's `id` names, or the reason that it cannot. */
export function RouteAccount({ screen: Screen }: { readonly screen: ComponentType<AccountProps> }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAccounts();
  const account = query.data?.find((candidate) => candidate.id === id);

  if (account) return <Screen account={account} />;
  return (
    <StackScreen title={t('bank.accounts.title')}>
      {query.isSuccess && query.fetchStatus === 'idle' ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('bank.accounts.notFound')}
          message={t('common.errors.not_found')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
