import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';

import { api } from '@/api';
import {
  Button,
  Icon,
  IconButton,
  NavigationRow,
  Notice,
  Row,
  RowGroup,
  StackScreen,
  Text,
  ValueRow,
} from '@/components';
import { copyText, requestConfirmation, showToast } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useLeaveScreen } from '@/navigation';
import { useIsManager, useProfile } from '@/session';

import { AccountCard } from './AccountCard';
import { formatIban } from './iban';
import { openAccountPage, returnToMovements } from './navigation';
import { invalidateBankData } from './queries';
import { RouteAccount, type AccountProps } from './RouteAccount';

export function AccountScreen() {
  return <RouteAccount screen={AccountDetails} />;
}

function AccountDetails({ account }: AccountProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatLongDate } = useFormatter();
  const { branches } = useProfile();
  const isManager = useIsManager();
  const {
    last_movement_date: lastMovementDate,
    refreshed_at: refreshedAt,
    refresh_error: refreshError,
  } = account;
  return (
    <StackScreen
      title={account.name}
      actions={
        isManager && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => openAccountPage(account, 'edit')}
            className="-mr-2.5"
          />
        )
      }>
      <AccountCard account={account} onOpenMovements={() => returnToMovements(account)} />
      {refreshError === 'not_connected' && <Notice message={t('bank.refresh.notConnected')} />}
      {refreshError === 'unavailable' && (
        <Notice tone="warning" message={t('bank.refresh.unavailable')} />
      )}
      <RowGroup>
        <Row
          title={t('bank.accounts.iban')}
          subtitle={
            <Text variant="caption" isMonospaced>
              {formatIban(account.iban)}
            </Text>
          }
          trailing={<Icon icon={Copy} size={16} color="accent" />}
          onPress={() => copyText(account.iban)}
        />
        <ValueRow label={t('bank.accounts.holder')} value={account.holder_name} />
        {branches.length > 1 && (
          <ValueRow
            label={t('common.branch')}
            value={branches.find(({ id }) => id === account.branch_id)?.name}
          />
        )}
        <ValueRow
          label={t('bank.accounts.lastMovement')}
          value={lastMovementDate && formatLongDate(lastMovementDate)}
        />
        {refreshedAt !== undefined && (
          <ValueRow label={t('bank.accounts.lastRefresh')} value={formatDateTime(refreshedAt)} />
        )}
      </RowGroup>
      {isManager && <ManagerActions account={account} />}
    </StackScreen>
  );
}

function ManagerActions({ account }: AccountProps) {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();

  async function deleteAccount() {
    const isConfirmed = await requestConfirmation({
      kind: 'destructive',
      title: t('bank.accounts.deletion.title'),
      message: t('bank.accounts.deletion.message', { name: account.name }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await api.delete('/bank-accounts/{id}', {
      path: { id: account.id },
      query: { expected_version: account.version },
    });
    leaveScreen();
    invalidateBankData();
    showToast(t('bank.accounts.deletion.done'));
  }

  return (
    <>
      <RowGroup>
        <NavigationRow
          icon={FileUp}
          tone="accent"
          title={t('bank.statement.title')}
          subtitle={t('bank.statement.hint')}
          onPress={() => openAccountPage(account, 'statement')}
        />
        <NavigationRow
          icon={ScanLine}
          tone="accent"
          title={t('bank.qr.scan')}
          subtitle={t('bank.qr.savedCount', { count: account.qr_codes.length })}
          onPress={() => openAccountPage(account, 'scan')}
        />
      </RowGroup>
      <Button
        label={t('bank.accounts.deletion.action')}
        icon={Trash}
        variant="destructive"
        onPress={deleteAccount}
        requiresConnection
      />
    </>
  );
}
