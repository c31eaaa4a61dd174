import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { BankAccount } from '@/api';
import { Icon, Pressable, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { AccountsSection } from '../accounts/AccountsSection';
import { BalanceText } from '../accounts/BalanceText';
import { RefreshFailure } from '../accounts/RefreshFailure';
import { updateFilters, type MovementFilters } from './useMovementFilters';

interface AccountStripProps {
  readonly accounts: readonly BankAccount[];
  readonly filters: MovementFilters;
}

/** Small account cards above the list. Tapping one filters the list to it. */
export function AccountStrip({ accounts, filters }: AccountStripProps) {
  const { t } = useTranslation();
  return (
    <AccountsSection accounts={accounts}>
      {accounts.map(({ id, name, bank, balance, refresh_error: refreshError }) => {
        const isSelected = id === filters.account || bank === filters.bank;
        return (
          <Pressable
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() =>
              updateFilters({ account: id === filters.account ? undefined : id, bank: undefined })
            }
            className={`min-w-32 max-w-56 rounded-group border px-3 py-2 ${isSelected ? 'border-accent bg-accentSurface' : 'border-border bg-surface'}`}>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {name}
            </Text>
            <BalanceText balance={balance} weight="semibold" />
            {refreshError === 'unavailable' && <RefreshFailure />}
          </Pressable>
        );
      })}
      <Pressable
        aria-label={t('bank.accounts.title')}
        onPress={() => router.navigate('/bank-accounts')}
        className="w-11 items-center justify-center rounded-group border border-border bg-surface">
        <Icon icon={ChevronRight} color="textSecondary" />
      </Pressable>
    </AccountsSection>
  );
}
