import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';

import type { KmtsQuery } from '@/api';
import { PagedList, Row, Sheet, StackScreen } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { ActivationTag, LabelResult } from './LabelResult';
import { useKmtsHistory } from './queries';

export function KmtsHistoryScreen() {
  const { t } = useTranslation();
  const { formatDay, formatGrams, formatTime } = useFormatter();
  const history = useKmtsHistory();
  const [openLabel, setOpenLabel] = useState<KmtsQuery>();
  return (
    <StackScreen title={t('kmts.history.title')} layout="fill">
      <PagedList
        query={history}
        items={history.data}
        getSectionLabel={(label) => formatDay(label.queried_at)}
        renderRow={(label) => (
          <Row
            title={`${label.product} · ${formatGrams(label.weight_g)}`}
            subtitle={`${formatTime(label.queried_at)} · ${label.refinery}`}
            trailing={<ActivationTag isActivated={label.activated} />}
            onPress={() => setOpenLabel(label)}
          />
        )}
        emptyState={{
          icon: History,
          title: t('kmts.history.emptyTitle'),
          message: t('kmts.history.emptyMessage'),
          action: {
            label: t('kmts.history.emptyAction'),
            icon: ScanLine,
            onPress: () => router.dismissTo('/kmts'),
          },
        }}
      />
      <Sheet
        isOpen={openLabel !== undefined}
        onClose={() => setOpenLabel(undefined)}
        title={t('kmts.history.result')}>
        {openLabel && <LabelResult label={openLabel} />}
      </Sheet>
    </StackScreen>
  );
}
