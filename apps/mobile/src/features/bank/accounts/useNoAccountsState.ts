import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';

import type { EmptyStateProps } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { openNewAccount } from './navigation';

export function useNoAccountsState(): EmptyStateProps {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return {
    icon: Landmark,
    title: t('bank.accounts.empty.title'),
    message: t(isManager ? 'bank.accounts.empty.manager' : 'bank.accounts.empty.staff'),
    action: isManager
      ? { label: t('bank.accounts.add'), icon: Plus, onPress: openNewAccount }
      : undefined,
  };
}
