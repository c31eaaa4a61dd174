import { useTranslation } from '@/i18n';
import type { AttentionItem } from '@/navigation';
import { useIsManager } from '@/session';

import { usePendingScreenings } from './queries';
import { screeningTiles } from './screeningStatus';

export function useScreeningAttention(): AttentionItem[] | undefined {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { data: records, hasNextPage } = usePendingScreenings(isManager);
  if (!isManager || records?.length === 0) return [];
  if (!records) return undefined;

  const count = records.length;
  return [
    {
      icon: screeningTiles.possible_match.icon,
      tone: 'error',
      title: t('sanctions.pending.count', { count, amount: hasNextPage ? `${count}+` : count }),
      subtitle: t('sanctions.pending.hint'),
      href: '/screenings',
    },
  ];
}
