import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { AccountEntry, AccountEntryKind, CustomerTransactionKind } from '@/api';
import type { Translate } from '@/i18n';

export const transactionKinds = [
  'collection',
  'payment',
] as const satisfies CustomerTransactionKind[];

export const entryIcons: Record<AccountEntryKind, LucideIcon> = {
  invoice: FileText,
  expense_voucher: ReceiptText,
  e_expense: ReceiptText,
  collection: ArrowDownLeft,
  payment: ArrowUpRight,
};

export function getEntryTitle(entry: AccountEntry, t: Translate): string {
  const kind = t(`contacts.entryKinds.${entry.kind}`);
  return entry.is_reversal ? t('contacts.account.reversalOf', { kind }) : kind;
}
