import Banknote from 'lucide-react-native/icons/banknote';

import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import type { AttentionItem } from '@/navigation';

import { useMovementSummary } from './queries';

/** The server stops counting here. */
const MAX_SUMMARY_COUNT = 100;

export function useBankAttention(): AttentionItem[] | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const summary = useMovementSummary().data;

  if (summary === undefined) return undefined;
  const count = summary.uninvoiced_count;
  if (count === 0) return [];
  const isCapped = count >= MAX_SUMMARY_COUNT;
  const amount = formatMoney(summary.uninvoiced_total);
  return [
    {
      icon: Banknote,
      tone: 'neutral',
      title: t(isCapped ? 'bank.attention.cappedTitle' : 'bank.attention.title', { count }),
      subtitle: t(isCapped ? 'bank.attention.cappedTotal' : 'bank.attention.total', { amount }),
      href: { pathname: '/bank', params: { uninvoiced: 'true' } },
    },
  ];
}
