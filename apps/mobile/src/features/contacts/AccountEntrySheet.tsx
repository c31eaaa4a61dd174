import Big from 'big.js';
import { router } from 'expo-router';

import { api, invalidateResources, type AccountEntry } from '@/api';
import { Button, RowGroup, Sheet, ValueRow } from '@/components';
import { requestConfirmation, showToast } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useIsManager, useProfile } from '@/session';

import { getEntryTitle } from './accountEntries';

interface AccountEntrySheetProps {
  /** The sheet is closed while this is undefined. */
  readonly entry?: AccountEntry;
  readonly onClose: () => void;
}

export function AccountEntrySheet({ entry, onClose }: AccountEntrySheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={entry !== undefined}
      onClose={onClose}
      title={entry ? getEntryTitle(entry, t) : ''}>
      {entry && <EntryDetails entry={entry} onClose={onClose} />}
    </Sheet>
  );
}

function EntryDetails({ entry, onClose }: Required<AccountEntrySheetProps>) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const branch = useProfile().branches.find(({ id }) => id === entry.branch_id);
  const isReversible =
    useIsManager() && entry.document_id === undefined && !entry.is_reversal && !entry.is_reversed;

  function openDocument() {
    onClose();
    router.navigate(`/documents/${entry.document_id}`);
  }

  async function reverseEntry() {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.account.reverseTitle'),
      message: t('contacts.account.reverseMessage'),
      confirmLabel: t('contacts.account.reverseConfirm'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.post('/account-entries/{id}/reversal', { path: { id: entry.id } });
    invalidateResources('contacts');
    onClose();
    showToast(t('contacts.account.reversed'));
  }

  return (
    <>
      <RowGroup>
        <ValueRow
          label={t('contacts.transaction.amount')}
          value={formatMoney(Big(entry.amount).abs())}
        />
        {entry.payment_method && (
          <ValueRow
            label={t('contacts.paymentMethod')}
            value={t(`contacts.paymentMethods.${entry.payment_method}`)}
          />
        )}
        {entry.document_number !== undefined && (
          <ValueRow
            label={t('contacts.account.document')}
            value={entry.document_number}
            isMonospaced
          />
        )}
        <ValueRow label={t('contacts.account.date')} value={formatDateTime(entry.created_at)} />
        <ValueRow label={t('common.branch')} value={branch?.name} />
        <ValueRow label={t('contacts.account.createdBy')} value={entry.created_by_name} />
        {entry.note !== undefined && (
          <ValueRow label={t('contacts.transaction.note')} value={entry.note} />
        )}
      </RowGroup>
      {entry.document_id !== undefined && (
        <Button
          label={t('contacts.account.openDocument')}
          variant="secondary"
          onPress={openDocument}
        />
      )}
      {isReversible && (
        <Button
          label={t('contacts.account.reverse')}
          variant="destructive"
          onPress={reverseEntry}
          requiresConnection
        />
      )}
    </>
  );
}
