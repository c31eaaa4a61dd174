import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import type { Series } from '@/api';
import { IconButton, NavigationRow, PagedList, StackScreen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { useSeriesList } from './queries';
import { seriesKinds } from './schema';

export function SeriesListScreen() {
  const { t } = useTranslation();
  const query = useSeriesList();
  const allSeries = query.data;
  const newAction = {
    label: t('series.new'),
    icon: Plus,
    onPress: () => router.navigate('/series/new'),
  };

  return (
    <StackScreen
      title={t('series.title')}
      layout="fill"
      actions={<IconButton {...newAction} variant="primary" />}>
      <PagedList
        query={query}
        items={
          allSeries &&
          seriesKinds.flatMap((kind) => allSeries.filter((series) => series.kind === kind))
        }
        getSectionLabel={({ kind }) => t(`series.kinds.${kind}`)}
        renderRow={(series) => <SeriesRow series={series} />}
        emptyState={{
          icon: Hash,
          title: t('series.empty.title'),
          message: t('series.empty.message'),
          action: newAction,
        }}
      />
    </StackScreen>
  );
}

function SeriesRow({ series }: { readonly series: Series }) {
  const { t } = useTranslation();
  const defaultBranches = useProfile().branches.filter(({ id }) =>
    series.default_for_branch_ids.includes(id)
  );
  const isDefault = defaultBranches.length > 0;

  function getTitle(): string {
    if (series.is_archived) return t('series.archived');
    if (!isDefault) return t('series.notDefault');
    return t('series.defaultOf', { branches: defaultBranches.map(({ name }) => name).join(', ') });
  }

  return (
    <NavigationRow
      leading={
        <View
          className={`min-h-10 min-w-12 items-center justify-center rounded-tile px-2 ${isDefault ? 'bg-accentSurface' : 'bg-surfaceMuted'}`}>
          <Text weight="semibold" color={isDefault ? 'accent' : 'textSecondary'} isMonospaced>
            {series.prefix}
          </Text>
        </View>
      }
      title={getTitle()}
      titleColor={series.is_archived ? 'textTertiary' : undefined}
      subtitle={
        <Text variant="caption" color="textSecondary" isMonospaced>
          {series.next_number}
        </Text>
      }
      onPress={() => router.navigate(`/series/${series.id}`)}
    />
  );
}
