import { router } from 'expo-router';
import Settings2 from 'lucide-react-native/icons/settings-2';

import type { BankAccount } from '@/api';
import { Icon, Pressable, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { AccountsSection } from '../accounts/AccountsSection';
import { RefreshFailure } from '../accounts/RefreshFailure';
import { updateFilters, type MovementFilters } from './useMovementFilters';

interface AccountStripProps {
  readonly accounts: readonly BankAccount[];
  readonly filters: MovementFilters;
}

/** Small account cards above the list. Tapping one filters the list to it. */
export function AccountStrip({ accounts, filters }: AccountStripProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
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
            <Text weight="semibold">{balance === undefined ? '₺ —' : formatMoney(balance)}</Text>
            {refreshError === 'unavailable' && <RefreshFailure />}
          </Pressable>
        );
      })}
      <Pressable
        aria-label={t('bank.accounts.title')}
        onPress={() => router.push('/bank-accounts')}
        className="w-12 items-center justify-center rounded-group border border-dashed border-accent">
        <Icon icon={Settings2} color="accent" />
      </Pressable>
    </AccountsSection>
  );
}
