import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import type { BankAccount } from '@/api';
import {
  EmptyState,
  IconButton,
  PagedList,
  QueryFallback,
  TabScreen,
  TextButton,
} from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useAndroidBack } from '@/navigation';
import { BranchChip, useActiveBranch } from '@/session';

import { useBranchAccounts } from '../accounts/queries';
import { useNoAccountsState } from '../accounts/useNoAccountsState';
import { AccountStrip } from './AccountStrip';
import { FilterBar } from './FilterBar';
import { MovementRow } from './MovementRow';
import { MovementSheet } from './MovementSheet';
import { useMovements } from './queries';
import { SelectionFooter } from './SelectionFooter';
import { useMovementFilters } from './useMovementFilters';
import { useMovementSelection } from './useMovementSelection';
import { useNoMovementsState } from './useNoMovementsState';

export function MovementsScreen() {
  const { t } = useTranslation();
  const branch = useActiveBranch();
  const accounts = useBranchAccounts();
  const noAccountsState = useNoAccountsState();

  // The key keeps one branch's rows and selection from showing under another's name.
  if (accounts.data?.length) return <BranchMovements key={branch.id} accounts={accounts.data} />;
  return (
    <TabScreen
      title={t('bank.movements.title')}
      actions={<BranchChip />}
      onRefresh={accounts.refetch}>
      {accounts.data ? <EmptyState {...noAccountsState} /> : <QueryFallback query={accounts} />}
    </TabScreen>
  );
}

function BranchMovements({ accounts }: { readonly accounts: readonly BankAccount[] }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const filters = useMovementFilters(accounts);
  const movements = useMovements(filters);
  const selection = useMovementSelection(movements);
  const emptyState = useNoMovementsState(accounts, filters);
  const [openMovementId, setOpenMovementId] = useState<string>();
  useAndroidBack(selection.isActive, selection.endSelection);

  const listFrame = {
    title: t('bank.movements.title'),
    actions: (
      <>
        <View className="shrink">
          <BranchChip />
        </View>
        <IconButton
          icon={ListChecks}
          label={t('bank.selection.start')}
          onPress={selection.startSelection}
          className="-ml-1 -mr-2.5"
        />
      </>
    ),
  };
  const selectionFrame = {
    title: t('bank.selection.title', { count: selection.selected.length }),
    actions: (
      <>
        <TextButton label={t('bank.selection.uninvoiced')} onPress={selection.selectUninvoiced} />
        <IconButton
          icon={X}
          label={t('common.cancel')}
          onPress={selection.endSelection}
          className="-mr-2.5"
        />
      </>
    ),
    footer: (
      <SelectionFooter
        movements={selection.selected}
        isLoading={selection.isLoading}
        onDone={selection.endSelection}
      />
    ),
  };

  return (
    <TabScreen
      {...(selection.isActive ? selectionFrame : listFrame)}
      layout="fill"
      toolbar={<FilterBar accounts={accounts} filters={filters} />}>
      <PagedList
        query={movements}
        items={movements.data}
        header={<AccountStrip accounts={accounts} filters={filters} />}
        getSectionLabel={(movement) => formatDay(movement.date)}
        renderRow={(movement) => (
          <MovementRow
            movement={movement}
            isSelected={selection.isActive ? selection.selected.includes(movement) : undefined}
            onPress={() =>
              selection.isActive
                ? selection.toggleMovement(movement)
                : setOpenMovementId(movement.id)
            }
            onLongPress={() => selection.toggleMovement(movement)}
          />
        )}
        filterKey={JSON.stringify(filters)}
        emptyState={emptyState}
      />
      <MovementSheet
        movement={movements.data?.find(({ id }) => id === openMovementId)}
        accounts={accounts}
        onClose={() => setOpenMovementId(undefined)}
      />
    </TabScreen>
  );
}
