import { queryClient } from '@/api';
import { TabScreen } from '@/components';
import { HomeAccounts } from '@/features/bank';
import { SetupList } from '@/features/team';
import { NewVerificationCard, RecentVerifications } from '@/features/verifications';
import { useTranslation } from '@/i18n';
import { BranchChip, useIsJeweller } from '@/session';

import { AttentionSection } from './AttentionSection';
import { QuickActions } from './QuickActions';
import { quickActions, useAttentionGroups } from './registry';

export function HomeScreen() {
  const { t } = useTranslation();
  const isJeweller = useIsJeweller();
  const attentionGroups = useAttentionGroups();
  return (
    <TabScreen
      title={t('common.today')}
      actions={<BranchChip />}
      onRefresh={() => queryClient.invalidateQueries()}>
      {isJeweller && <HomeAccounts />}
      <NewVerificationCard />
      <QuickActions entries={quickActions} />
      <SetupList />
      <AttentionSection groups={attentionGroups} />
      {!isJeweller && <RecentVerifications />}
    </TabScreen>
  );
}
