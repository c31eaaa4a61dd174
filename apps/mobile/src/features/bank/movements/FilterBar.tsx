import X from 'lucide-react-native/icons/x';
import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import type { BankAccount } from '@/api';
import { Chip, ChipRow, SelectChip } from '@/components';
import { useTranslation } from '@/i18n';

import { maskIban } from '../accounts/iban';
import { updateFilters, type MovementFilters } from './useMovementFilters';

const filterNames = ['uninvoiced', 'bank', 'account', 'transfer'] as const;

interface FilterBarProps {
  readonly accounts: readonly BankAccount[];
  readonly filters: MovementFilters;
}

/** The active filters come first, so that they are in view. */
export function FilterBar({ accounts, filters }: FilterBarProps) {
  const { t } = useTranslation();
  const rowRef = useRef<ScrollView>(null);
  const bankOptions = [...new Set(accounts.map(({ bank }) => bank))].map((bank) => {
    const count = accounts.filter((account) => account.bank === bank).length;
    return { value: bank, label: t('bank.filters.bankOption', { bank, count }) };
  });
  const selectionKey = filterNames.map((name) => filters[name]).join();

  useEffect(() => {
    rowRef.current?.scrollTo({ x: 0 });
  }, [selectionKey]);

  const chips: Record<keyof MovementFilters, ReactNode> = {
    uninvoiced: (
      <Chip
        role="checkbox"
        label={t('bank.movements.invoice.missing')}
        isSelected={filters.uninvoiced !== undefined}
        trailingIcon={filters.uninvoiced && X}
        onPress={() => updateFilters({ uninvoiced: filters.uninvoiced ? undefined : 'true' })}
      />
    ),
    bank: (
      <SelectChip
        label={t('bank.filters.bank')}
        options={bankOptions}
        value={filters.bank}
        onChange={(bank) => updateFilters({ bank, account: undefined })}
      />
    ),
    account: (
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
    ),
    transfer: (
      <SelectChip
        label={t('bank.movements.transfer')}
        options={[
          { value: 'only', label: t('bank.filters.onlyTransfers') },
          { value: 'hidden', label: t('bank.filters.noTransfers') },
        ]}
        value={filters.transfer}
        onChange={(transfer) => updateFilters({ transfer })}
      />
    ),
  };
  const activeNames = filterNames.filter((name) => filters[name] !== undefined);
  const inactiveNames = filterNames.filter((name) => filters[name] === undefined);

  return (
    <ChipRow ref={rowRef}>
      {[...activeNames, ...inactiveNames].map((name) => (
        <Fragment key={name}>{chips[name]}</Fragment>
      ))}
    </ChipRow>
  );
}
