import X from 'lucide-react-native/icons/x';

import type { BankAccount } from '@/api';
import { Chip, ChipRow, SelectChip } from '@/components';
import { useTranslation } from '@/i18n';

import { maskIban } from '../accounts/iban';
import { updateFilters, type MovementFilters } from './useMovementFilters';

interface FilterBarProps {
  readonly accounts: readonly BankAccount[];
  readonly filters: MovementFilters;
}

export function FilterBar({ accounts, filters }: FilterBarProps) {
  const { t } = useTranslation();
  const bankOptions = [...new Set(accounts.map(({ bank }) => bank))].map((bank) => {
    const count = accounts.filter((account) => account.bank === bank).length;
    return { value: bank, label: t('bank.filters.bankOption', { bank, count }) };
  });
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('bank.movements.invoice.missing')}
        isSelected={filters.uninvoiced !== undefined}
        trailingIcon={filters.uninvoiced && X}
        onPress={() => updateFilters({ uninvoiced: filters.uninvoiced ? undefined : 'true' })}
      />
      <SelectChip
        label={t('bank.filters.bank')}
        options={bankOptions}
        value={filters.bank}
        onChange={(bank) => updateFilters({ bank, account: undefined })}
      />
      <SelectChip
        label={t('bank.filters.account')}
        options={accounts.map(({ id, name, bank, iban }) => ({
          value: id,
          label: name,
          description: `${bank} · ${maskIban(iban)}`,
        }))}
        value={filters.account}
        onChange={(account) => updateFilters({ account, bank: undefined })}
      />
      <SelectChip
        label={t('bank.movements.transfer')}
        options={[
          { value: 'only', label: t('bank.filters.onlyTransfers') },
          { value: 'hidden', label: t('bank.filters.noTransfers') },
        ]}
        value={filters.transfer}
        onChange={(transfer) => updateFilters({ transfer })}
      />
    </ChipRow>
  );
}
