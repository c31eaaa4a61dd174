import { View } from 'react-native';

import type { Identity, ScreeningMatch } from '@/api';
import {
  LabeledValue,
  NavigationRow,
  RowGroup,
  SectionLabel,
  Tag,
  useDisclosure,
} from '@/components';
import { formatFullName } from '@/features/identity';
import { formatDate } from '@/format';
import { useTranslation } from '@/i18n';

import { HitSheet } from './HitSheet';
import { formatListedBirthDate, formatScore } from './labels';
import { getScoreTone } from './screeningStatus';

interface MatchComparisonProps {
  readonly identity: Identity;
  readonly match: ScreeningMatch;
}

/** Shows the customer and the list entry side by side. */
export function MatchComparison({ identity, match: { hit, birth_date } }: MatchComparisonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { entity } = hit;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Tag
          tone={getScoreTone(hit.score)}
          label={`${formatScore(hit.score, t)} · ${t(`sanctions.hit.reasons.${hit.reason}`)}`}
        />
        <Tag
          tone={birth_date === 'same' ? 'warning' : 'neutral'}
          label={t(`sanctions.review.birthDates.${birth_date}`)}
        />
      </View>
      <RowGroup>
        <View className="flex-row gap-4 px-4 py-3">
          <SectionLabel label={t('sanctions.review.customer')} className="flex-1" />
          <SectionLabel label={t(`sanctions.listTitles.${hit.list}`)} className="flex-1" />
        </View>
        <ComparisonRow
          label={t('sanctions.search.name')}
          customerValues={[formatFullName(identity)]}
          listedValues={
            hit.reason === 'identifier' ? [entity.name] : [entity.name, hit.matched_text]
          }
        />
        <ComparisonRow
          label={t('sanctions.entity.birthDates')}
          customerValues={[formatDate(identity.birth_date)]}
          listedValues={entity.birth_dates.map(formatListedBirthDate)}
        />
        <ComparisonRow
          label={t('sanctions.entity.identifiers')}
          customerValues={[identity.national_id, identity.doc_no]}
          listedValues={entity.identifiers.map(({ value }) => value)}
          isMonospaced
        />
        <NavigationRow
          title={t('sanctions.review.showEntry')}
          titleColor="accent"
          onPress={sheet.open}
        />
      </RowGroup>
      <HitSheet hit={sheet.isOpen ? hit : undefined} onClose={sheet.close} />
    </>
  );
}

type Values = readonly (string | undefined)[];

interface ComparisonRowProps {
  readonly label: string;
  readonly customerValues: Values;
  readonly listedValues: Values;
  readonly isMonospaced?: boolean;
}

function ComparisonRow({ customerValues, listedValues, ...valueProps }: ComparisonRowProps) {
  return (
    <View className="flex-row gap-4 px-4 py-2.5">
      <LabeledValue {...valueProps} value={formatLines(customerValues)} className="flex-1" />
      <LabeledValue {...valueProps} value={formatLines(listedValues)} className="flex-1" />
    </View>
  );
}

function formatLines(values: Values): string {
  return [...new Set(values)].filter(Boolean).join('\n') || '—';
}
