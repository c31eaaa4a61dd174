import { queryClient } from '@/api';
import { TabScreen } from '@/components';
import { useTranslation } from '@/i18n';
import { BranchChip } from '@/session';

import { AttentionSection } from './AttentionSection';
import { QuickActions } from './QuickActions';
import { homeSections, quickActions, useAttentionGroups } from './registry';

export function HomeScreen() {
  const { t } = useTranslation();
  const attentionGroups = useAttentionGroups();
  return (
    <TabScreen
      title={t('common.today')}
      actions={<BranchChip />}
      onRefresh={() => queryClient.invalidateQueries()}>
      {homeSections.map((HomeSection, index) => (
        <HomeSection key={index} />
      ))}
      <QuickActions entries={quickActions} />
      <AttentionSection groups={attentionGroups} />
    </TabScreen>
  );
}
