import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';

import type { AccountEntry } from '@/api';
import { PagedList } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { AccountEntryRow } from './AccountEntryRow';
import { AccountEntrySheet } from './AccountEntrySheet';
import { BalanceCard } from './BalanceCard';
import { useAccountEntries, useBalance } from './queries';

interface CurrentAccountProps {
  readonly contactId: string;
  /** Scrolls with the entries, above the balance. */
  readonly header: ReactNode;
}

export function CurrentAccount({ contactId, header }: CurrentAccountProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const entries = useAccountEntries(contactId);
  const balance = useBalance(contactId);
  const [openEntry, setOpenEntry] = useState<AccountEntry>();

  return (
    <>
      <PagedList
        query={{
          ...entries,
          error: entries.error ?? balance.error,
          refetch: () => Promise.all([entries.refetch(), balance.refetch()]),
        }}
        items={entries.data}
        header={
          <>
            {header}
            <BalanceCard contactId={contactId} balance={balance.data} />
          </>
        }
        getSectionLabel={(entry) => formatDay(entry.created_at)}
        renderRow={(entry) => <AccountEntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        emptyState={{
          icon: ReceiptText,
          tone: 'neutral',
          title: t('contacts.account.emptyTitle'),
          message: t('contacts.account.emptyMessage'),
        }}
      />
      <AccountEntrySheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />
    </>
  );
}
