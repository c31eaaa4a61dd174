import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';

import type { DocumentType } from '@/api';

export const typeIcons: Record<DocumentType, LucideIcon> = {
  invoice: FileText,
  expense_voucher: ReceiptText,
  e_expense: MessageSquareText,
  dispatch: Truck,
};
