import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { Verification } from '@/api';
import { Button, Notice, Tag } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { openMatchReview } from './routes';
import { screeningTiles } from './screeningStatus';

// The customer must not learn of a match, so none of these belongs on a screen that they see.

interface RecordProps {
  readonly verification: Verification;
}

export function ScreeningTag({ verification }: RecordProps) {
  const { t } = useTranslation();
  const status = verification.screening_status ?? 'not_screened';
  return <Tag {...screeningTiles[status]} label={t(`sanctions.screening.statuses.${status}`)} />;
}

export function ScreeningNotice({ verification }: RecordProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();

  if (verification.screening_status === 'confirmed_match') {
    return (
      <Notice
        tone="error"
        title={t('sanctions.screening.confirmedTitle')}
        message={t('sanctions.screening.confirmedNotice')}
      />
    );
  }
  if (verification.screening_status !== 'possible_match') return null;

  const noticeProps = { tone: 'warning', title: t('sanctions.screening.possibleTitle') } as const;
  if (!isManager) return <Notice {...noticeProps} message={t('sanctions.screening.staffNotice')} />;
  return (
    <Notice
      {...noticeProps}
      message={t(
        verification.status === 'sealed'
          ? 'sanctions.screening.sealedNotice'
          : 'sanctions.screening.managerNotice'
      )}
      action={{
        label: t('sanctions.screening.review'),
        onPress: () => openMatchReview(verification.id),
      }}
    />
  );
}

/** Replaces the Seal button while a match is undecided. */
export function ReviewMatchButton({ verificationId }: { readonly verificationId: string }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('sanctions.screening.reviewMatch')}
      icon={ShieldAlert}
      onPress={() => openMatchReview(verificationId)}
      requiresConnection
    />
  );
}
