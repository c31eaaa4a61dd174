import type { Screening, ScreeningMatch, Verification } from '@/api';
import {
  ErrorNotice,
  NeedsConnectionHint,
  Row,
  RowGroup,
  Section,
  SkeletonRows,
} from '@/components';
import { useFormatter } from '@/format';
import { useTranslation, type TranslationKey } from '@/i18n';

import { HitRow } from './HitRow';
import { formatListNames } from './labels';
import { MasakAbsentNotice } from './MasakAbsentNotice';
import { useScreening } from './queries';
import { openMatchReview } from './routes';
import { screeningTiles } from './screeningStatus';

export function ScreeningSection({ verification }: { readonly verification: Verification }) {
  const { t } = useTranslation();
  const { data, error, fetchStatus, refetch } = useScreening(verification.id);

  function renderContent() {
    if (data) return <ScreeningRows verificationId={verification.id} screening={data} />;
    if (fetchStatus === 'paused') return <NeedsConnectionHint />;
    if (error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
    return <SkeletonRows rowCount={1} />;
  }

  return <Section label={t('sanctions.screening.title')}>{renderContent()}</Section>;
}

interface ScreeningRowsProps {
  readonly verificationId: string;
  readonly screening: Screening;
}

function ScreeningRows({ verificationId, screening }: ScreeningRowsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { status, screened_at, lists, matches } = screening;
  return (
    <>
      <RowGroup>
        <Row
          {...screeningTiles[status]}
          title={t(`sanctions.screening.statuses.${status}`)}
          subtitle={
            screened_at
              ? `${formatListNames(lists, t)}\n${formatDateTime(screened_at)}`
              : t('sanctions.screening.notScreenedHint')
          }
        />
        {matches.map((match) => (
          <HitRow
            key={match.id}
            hit={match.hit}
            statusLabel={t(getStatusKey(match))}
            isMuted={!match.is_active || match.decisions.at(-1)?.outcome === 'dismissed'}
            onPress={() => openMatchReview(verificationId, match.id)}
          />
        ))}
      </RowGroup>
      {status !== 'not_screened' && <MasakAbsentNotice lists={lists} />}
    </>
  );
}

function getStatusKey({ is_active, decisions }: ScreeningMatch): TranslationKey {
  if (!is_active) return 'sanctions.screening.inactive';
  const outcome = decisions.at(-1)?.outcome;
  return outcome ? `sanctions.screening.outcomes.${outcome}` : 'sanctions.screening.undecided';
}
