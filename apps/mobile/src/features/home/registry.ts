import FilePlus from 'lucide-react-native/icons/file-plus';
import Layers from 'lucide-react-native/icons/layers';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ComponentType } from 'react';

import { useScreeningAttention } from '@/features/sanctions';
import { SetupList } from '@/features/team';
import { useFailedDocumentItems } from '@/features/documents';
import { NewVerificationCard, useVerificationAttention } from '@/features/verifications';
import type { AttentionItem, NavigationEntry } from '@/navigation';

export const homeSections: readonly ComponentType[] = [
  // Full-width blocks above the quick actions, from top to bottom. A block may render null.
  SetupList,
  NewVerificationCard,
];

export const quickActions: readonly NavigationEntry[] = [
  // One row of tiles, from left to right.
  { icon: FilePlus, labelKey: 'documents.types.invoice.new', href: '/documents/new' },
  { icon: Layers, labelKey: 'stock.bulk.title', href: '/bulk-stock' },
  { icon: ShieldAlert, labelKey: 'sanctions.shortTitle', href: '/sanctions' },
];

export function useAttentionGroups(): (readonly AttentionItem[] | undefined)[] {
  return [
    // One hook call per feature. A hook returns undefined until its data has loaded.
    useScreeningAttention(),
    useVerificationAttention(),
    useFailedDocumentItems(),
  ];
}
