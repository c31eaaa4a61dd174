import FileX from 'lucide-react-native/icons/file-x';

import { useTranslation } from '@/i18n';
import type { AttentionItem } from '@/navigation';
import { useActiveBranch } from '@/session';

import { useFailedCount } from '../queries';

/** Returns Home's row for the active branch's failed documents. */
export function useFailedDocumentItems(): AttentionItem[] | undefined {
  const { t } = useTranslation();
  const count = useFailedCount(useActiveBranch().id);

  if (count === undefined) return undefined;
  if (count === 0) return [];
  return [
    {
      icon: FileX,
      tone: 'error',
      title: t('documents.failed.count', { count }),
      subtitle: t('documents.failed.hint'),
      href: '/documents/failed',
    },
  ];
}
