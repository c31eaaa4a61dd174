import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { BankAccount } from '@/api';
import { Chip, ChipRow, OptionSheet, useDisclosure, type Option } from '@/components';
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
      <FilterChip
        label={t('bank.filters.bank')}
        options={bankOptions}
        value={filters.bank}
        onChange={(bank) => updateFilters({ bank, account: undefined })}
      />
      <FilterChip
        label={t('bank.filters.account')}
        options={accounts.map(({ id, name, bank, iban }) => ({
          value: id,
          label: name,
          description: `${bank} · ${maskIban(iban)}`,
        }))}
        value={filters.account}
        onChange={(account) => updateFilters({ account, bank: undefined })}
      />
      <FilterChip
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

interface FilterChipProps<Value extends string> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value | undefined) => void;
}

/** Opens its options while it has no value, and clears the value otherwise. */
function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      {selectedLabel === undefined ? (
        <Chip label={label} trailingIcon={ChevronDown} onPress={sheet.open} />
      ) : (
        <View className="max-w-56">
          <Chip
            label={selectedLabel}
            accessibilityLabel={t('bank.filters.remove', { name: selectedLabel })}
            trailingIcon={X}
            isSelected
            onPress={() => onChange(undefined)}
          />
        </View>
      )}
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
