import type { ScreeningDecision } from '@/api';
import { Row, RowGroup, Section, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { screeningTiles } from './screeningStatus';

const outcomeTiles = {
  confirmed: screeningTiles.confirmed_match,
  dismissed: screeningTiles.dismissed,
};

export function DecisionHistory({
  decisions,
}: {
  readonly decisions: readonly ScreeningDecision[];
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  if (decisions.length === 0) return null;
  return (
    <Section label={t('sanctions.review.decisions')}>
      <RowGroup>
        {decisions.map(({ outcome, note, decided_by_name, decided_at }, index) => (
          <Row
            key={index}
            {...outcomeTiles[outcome]}
            title={t(`sanctions.screening.outcomes.${outcome}`)}
            subtitle={
              <>
                <Text variant="caption">{note}</Text>
                {`\n${decided_by_name} · ${formatDateTime(decided_at)}`}
              </>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
