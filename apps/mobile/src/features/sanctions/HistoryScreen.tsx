import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';

import { PagedList, StackScreen } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { HistoryRow } from './HistoryRow';
import { useSearchHistory } from './queries';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const query = useSearchHistory();
  return (
    <StackScreen title={t('sanctions.history.title')} layout="fill">
      <PagedList
        query={query}
        items={query.data}
        renderRow={(search) => <HistoryRow search={search} />}
        getSectionLabel={(search) => formatDay(search.queried_at)}
        emptyState={{
          icon: History,
          title: t('sanctions.history.emptyTitle'),
          message: t('sanctions.history.emptyMessage'),
          action: {
            label: t('sanctions.history.emptyAction'),
            onPress: () => router.dismissTo('/sanctions'),
          },
        }}
      />
    </StackScreen>
  );
}
