import FilePlus from 'lucide-react-native/icons/file-plus';
import Layers from 'lucide-react-native/icons/layers';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';

import { useBankAttention } from '@/features/bank';
import { useFailedDocumentItems } from '@/features/documents';
import { useErasureAttention } from '@/features/privacy';
import { useScreeningAttention } from '@/features/sanctions';
import { useRejectionAttention, useVerificationAttention } from '@/features/verifications';
import type { AttentionItem, NavigationEntry } from '@/navigation';
import { isJeweller } from '@/session';

export const quickActions: readonly NavigationEntry[] = [
  // One row of tiles, from left to right.
  {
    icon: FilePlus,
    labelKey: 'documents.types.invoice.new',
    href: '/documents/new',
    isVisible: isJeweller,
  },
  { icon: ScanLine, labelKey: 'kmts.quickAction', href: '/kmts', isVisible: isJeweller },
  { icon: Layers, labelKey: 'stock.bulk.title', href: '/bulk-stock', isVisible: isJeweller },
  {
    icon: Users,
    labelKey: 'contacts.title',
    href: '/contacts',
    isVisible: (profile) => !isJeweller(profile),
  },
  { icon: ShieldAlert, labelKey: 'sanctions.shortTitle', href: '/sanctions' },
];

export function useAttentionGroups(): (readonly AttentionItem[] | undefined)[] {
  return [
    // In order of urgency. A hook returns undefined until its data has loaded.
    useRejectionAttention(),
    useScreeningAttention(),
    useVerificationAttention(),
    useBankAttention(),
    useFailedDocumentItems(),
    useErasureAttention(),
  ];
}
