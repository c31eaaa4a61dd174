import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';

import type { BankAccount } from '@/api';
import type { EmptyStateProps } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { openAccountPage } from '../accounts/navigation';
import { updateFilters, type MovementFilters } from './useMovementFilters';

export function useNoMovementsState(
  accounts: readonly BankAccount[],
  filters: MovementFilters
): EmptyStateProps {
  const { t } = useTranslation();
  const isManager = useIsManager();

  function openStatementImport() {
    const account = accounts.find(({ id }) => accounts.length === 1 || id === filters.account);
    if (account) openAccountPage(account, 'statement');
    else router.navigate('/bank-accounts');
  }

  if (filters.transfer ?? filters.uninvoiced) {
    return {
      icon: SearchX,
      tone: 'neutral',
      title: t('common.noResults.title'),
      message: t(filters.uninvoiced ? 'bank.filters.noUninvoiced' : 'bank.filters.noMatch'),
      secondaryAction: {
        label: t('bank.filters.clear'),
        onPress: () =>
          updateFilters({
            account: undefined,
            bank: undefined,
            transfer: undefined,
            uninvoiced: undefined,
          }),
      },
    };
  }
  return {
    icon: ArrowLeftRight,
    title: t('bank.movements.empty.title'),
    message: t(isManager ? 'bank.movements.empty.manager' : 'bank.movements.empty.staff'),
    action: isManager
      ? { label: t('bank.statement.title'), icon: FileUp, onPress: openStatementImport }
      : undefined,
  };
}
