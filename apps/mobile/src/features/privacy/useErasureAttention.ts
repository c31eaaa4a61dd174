import Shredder from 'lucide-react-native/icons/shredder';

import { useTranslation } from '@/i18n';
import type { AttentionItem } from '@/navigation';
import { useIsManager } from '@/session';

import { useErasableRecords } from './queries';

/** Home does not wait for this list, which is empty in a shop's first years. */
export function useErasureAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { data: records, hasNextPage } = useErasableRecords(isManager);
  if (!isManager || !records?.length) return [];

  const count = records.length;
  return [
    {
      icon: Shredder,
      tone: 'neutral',
      title: t('privacy.erasable.count', { count, amount: hasNextPage ? `${count}+` : count }),
      subtitle: t('privacy.retention.ended'),
      href: '/erasable-records',
    },
  ];
}
