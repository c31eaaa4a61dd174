import { useLocalSearchParams } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';

import type { SanctionsHit, SanctionsListStatus, SanctionsQuery } from '@/api';
import {
  Card,
  Divider,
  IconTile,
  LabeledValue,
  Notice,
  QueryView,
  RowGroup,
  Section,
  StackScreen,
  Text,
  ValueRow,
} from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { HitRow } from './HitRow';
import { HitSheet } from './HitSheet';
import { formatListNames, formatTerms } from './labels';
import { hasMasakList, MasakAbsentNotice } from './MasakAbsentNotice';
import { useSearchResult } from './queries';

/** Hebrew, Arabic and the scripts of South and East Asia, which transliterate unreliably. */
const UNRELIABLE_SCRIPT_PATTERN = /[\u0590-\u109f\u2e80-\ud7af]/;

function hasUnreliableScript({ terms }: SanctionsQuery): boolean {
  return Object.values(terms).some((term) => UNRELIABLE_SCRIPT_PATTERN.test(term));
}

interface ResultProps {
  readonly result: SanctionsQuery;
}

export function ResultScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSearchResult(id);
  return (
    <StackScreen title={t('sanctions.result.title')}>
      <QueryView query={query}>
        {(result) => (
          <>
            <Summary result={result} />
            <MasakAbsentNotice lists={result.lists} />
            <StaleListsNotice lists={result.lists} />
            {hasUnreliableScript(result) && (
              <Notice tone="warning" message={t('sanctions.result.useLatin')} />
            )}
            {result.hit_count > 0 && <Hits result={result} />}
            <ListDates lists={result.lists} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}

/** "No match" is green only if no warning qualifies it. */
function getSummaryTile(result: SanctionsQuery) {
  const { hit_count, lists } = result;
  if (hit_count > 0) return { icon: ShieldAlert, tone: 'warning' } as const;
  const isConclusive =
    hasMasakList(lists) && !lists.some((list) => list.is_stale) && !hasUnreliableScript(result);
  return { icon: ShieldCheck, tone: isConclusive ? 'success' : 'neutral' } as const;
}

function Summary({ result }: ResultProps) {
  const { t, language } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile {...getSummaryTile(result)} size="large" />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {result.hit_count > 0
              ? t('sanctions.result.hitCount', { count: result.hit_count })
              : t('sanctions.result.noMatch')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${formatDateTime(result.queried_at)} · ${result.queried_by_name}`}
          </Text>
        </View>
      </View>
      <Divider />
      <LabeledValue
        label={t(`sanctions.kinds.${result.kind}`)}
        value={formatTerms(result.terms, language)}
      />
    </Card>
  );
}

function Hits({ result: { hits, hit_count } }: ResultProps) {
  const { t } = useTranslation();
  const [selectedHit, setSelectedHit] = useState<SanctionsHit>();
  return (
    <Section label={t('sanctions.result.hits')}>
      <RowGroup>
        {hits.map((hit, index) => (
          <HitRow key={index} hit={hit} onPress={() => setSelectedHit(hit)} />
        ))}
      </RowGroup>
      <Notice
        message={
          hit_count > hits.length
            ? t('sanctions.result.truncated', { count: hits.length })
            : t('sanctions.result.namesakeHint')
        }
      />
      <HitSheet hit={selectedHit} onClose={() => setSelectedHit(undefined)} />
    </Section>
  );
}

interface ListsProps {
  readonly lists: readonly SanctionsListStatus[];
}

function StaleListsNotice({ lists }: ListsProps) {
  const { t } = useTranslation();
  const staleLists = lists.filter((list) => list.is_stale);
  if (staleLists.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('sanctions.result.stale', { lists: formatListNames(staleLists, t) })}
    />
  );
}

function ListDates({ lists }: ListsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Section label={t('sanctions.result.listDates')}>
      <RowGroup>
        {lists.map(({ list, refreshed_at, is_stale }) => (
          <ValueRow
            key={list}
            label={t(`sanctions.listTitles.${list}`)}
            value={formatDate(refreshed_at)}
            valueColor={is_stale ? 'warning' : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
