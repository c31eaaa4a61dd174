import FilePlus from 'lucide-react-native/icons/file-plus';
import Layers from 'lucide-react-native/icons/layers';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ComponentType } from 'react';

import { HomeAccounts, useBankAttention } from '@/features/bank';
import { useFailedDocumentItems } from '@/features/documents';
import { useErasureAttention } from '@/features/privacy';
import { useScreeningAttention } from '@/features/sanctions';
import { SetupList } from '@/features/team';
import { NewVerificationCard, useVerificationAttention } from '@/features/verifications';
import type { AttentionItem, NavigationEntry } from '@/navigation';

export const homeSections: readonly ComponentType[] = [
  // Full-width blocks above the quick actions, from top to bottom. A block may render null.
  SetupList,
  HomeAccounts,
  NewVerificationCard,
];

export const quickActions: readonly NavigationEntry[] = [
  // One row of tiles, from left to right.
  { icon: FilePlus, labelKey: 'documents.types.invoice.new', href: '/documents/new' },
  { icon: ScanLine, labelKey: 'kmts.quickAction', href: '/kmts' },
  { icon: Layers, labelKey: 'stock.bulk.title', href: '/bulk-stock' },
  { icon: ShieldAlert, labelKey: 'sanctions.shortTitle', href: '/sanctions' },
];

export function useAttentionGroups(): (readonly AttentionItem[] | undefined)[] {
  return [
    // One hook call per feature. A hook returns undefined until its data has loaded.
    useScreeningAttention(),
    useVerificationAttention(),
    useBankAttention(),
    useFailedDocumentItems(),
    useErasureAttention(),
  ];
}
