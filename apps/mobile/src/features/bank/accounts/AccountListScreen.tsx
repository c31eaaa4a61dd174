import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';

import { IconButton, NavigationRow, PagedList, StackScreen } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsManager, useProfile } from '@/session';

import { BalanceText } from './BalanceText';
import { maskIban } from './iban';
import { openAccount, openNewAccount } from './navigation';
import { useAccounts } from './queries';
import { useNoAccountsState } from './useNoAccountsState';

export function AccountListScreen() {
  const { t } = useTranslation();
  const { branches } = useProfile();
  const isManager = useIsManager();
  const query = useAccounts();
  const emptyState = useNoAccountsState();
  const accountsByBranch =
    query.data &&
    branches.flatMap((branch) =>
      query.data
        .filter((account) => account.branch_id === branch.id)
        .map((account) => ({ ...account, branchName: branch.name }))
    );
  return (
    <StackScreen
      title={t('bank.accounts.title')}
      layout="fill"
      actions={
        isManager && (
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('bank.accounts.new')}
            onPress={openNewAccount}
          />
        )
      }>
      <PagedList
        query={query}
        items={accountsByBranch}
        getSectionLabel={branches.length > 1 ? (account) => account.branchName : undefined}
        renderRow={(account) => (
          <NavigationRow
            icon={Landmark}
            tone="accent"
            title={account.name}
            subtitle={
              <>
                {`${account.bank} · ${maskIban(account.iban)}\n`}
                <BalanceText balance={account.balance} weight="semibold" />
              </>
            }
            onPress={() => openAccount(account)}
          />
        )}
        emptyState={emptyState}
      />
    </StackScreen>
  );
}
