import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Nfc from 'lucide-react-native/icons/nfc';

import { ActionCard } from '@/components';
import { useQueueItems } from '@/features/sync';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import type { AttentionItem } from '@/navigation';
import { useActiveBranch, useIsManager } from '@/session';

import { useVerificationSummary } from './queries';
import { openNewVerification } from './routes';
import { statusTiles } from './status';

/** The server stops counting here. */
const MAX_COUNT = 100;

function formatCount(count: number) {
  return { count, amount: count < MAX_COUNT ? count : `${MAX_COUNT - 1}+` };
}

export function NewVerificationCard() {
  const { t } = useTranslation();
  return (
    <ActionCard
      icon={Nfc}
      label={t('verifications.new')}
      description={t('verifications.home.newDescription')}
      onPress={openNewVerification}
    />
  );
}

export function useVerificationAttention(): AttentionItem[] | undefined {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormatter();
  const isManager = useIsManager();
  const summary = useVerificationSummary(useActiveBranch().id).data;
  if (!summary) return undefined;

  const items: AttentionItem[] = [];
  if (isManager && summary.oldest_pending_seal_at) {
    items.push({
      icon: statusTiles.pending_seal.icon,
      tone: 'accent',
      title: t('verifications.home.pendingSeal', formatCount(summary.pending_seal_count)),
      subtitle: t('verifications.home.oldest', {
        time: formatShortDateTime(summary.oldest_pending_seal_at),
      }),
      href: { pathname: '/verifications', params: { status: 'pending_seal' } },
    });
  }
  if (summary.draft_count > 0) {
    items.push({
      icon: statusTiles.draft.icon,
      tone: 'warning',
      title: t('verifications.home.drafts', formatCount(summary.draft_count)),
      subtitle: t('verifications.home.draftsHint'),
      href: { pathname: '/verifications', params: { status: 'draft' } },
    });
  }
  return items;
}

/** The server can reject a queued record long after the wizard reported it as saved. */
export function useRejectionAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const count = useQueueItems().filter(({ rejectionCode }) => rejectionCode !== undefined).length;

  if (count === 0) return [];
  return [
    {
      icon: CloudAlert,
      tone: 'error',
      title: t('verifications.home.rejected', { count }),
      subtitle: t('verifications.home.rejectedHint'),
      href: { pathname: '/verifications', params: { status: 'all' } },
    },
  ];
}
