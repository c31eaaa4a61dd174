import type { Screening, ScreeningMatch, Verification } from '@/api';
import { InlineQueryView, Row, RowGroup, Section } from '@/components';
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
  const query = useScreening(verification.id);

  return (
    <Section label={t('sanctions.screening.title')}>
      <InlineQueryView query={query}>
        {(screening) => <ScreeningRows verificationId={verification.id} screening={screening} />}
      </InlineQueryView>
    </Section>
  );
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
