import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';

import {
  Button,
  ErrorNotice,
  Notice,
  SCREEN_MARGIN,
  Section,
  Skeleton,
  type QueryStatus,
} from '@/components';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { AccountCard } from './AccountCard';
import { AccountsSection } from './AccountsSection';
import { getMovementsHref, openNewAccount } from './navigation';
import { useBranchAccounts } from './queries';

/** How much narrower a card is when the next one shows beside it. */
const NEXT_CARD_INSET = 40;

export function HomeAccounts() {
  const { t } = useTranslation();
  const { width: screenWidth } = useWindowDimensions();
  const isManager = useIsManager();
  const query = useBranchAccounts();
  const accounts = query.data;

  if (accounts === undefined) {
    return (
      <Section label={t('bank.accounts.section')}>
        <AccountsFallback query={query} />
      </Section>
    );
  }
  if (accounts.length === 0) {
    return isManager ? (
      <Button
        label={t('bank.accounts.add')}
        icon={Plus}
        variant="dashed"
        onPress={openNewAccount}
      />
    ) : null;
  }
  const cardWidth = screenWidth - 2 * SCREEN_MARGIN - (accounts.length > 1 ? NEXT_CARD_INSET : 0);
  return (
    <AccountsSection accounts={accounts} cardWidth={cardWidth}>
      {accounts.map((account) => (
        <View key={account.id} style={{ width: cardWidth }}>
          <AccountCard
            account={account}
            className="grow"
            onOpenMovements={() => router.navigate(getMovementsHref(account))}
          />
        </View>
      ))}
    </AccountsSection>
  );
}

/** A compact `QueryFallback`, which leaves the rest of Home in view. */
function AccountsFallback({ query }: { readonly query: QueryStatus }) {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') return <Notice message={t('common.offline.message')} />;
  if (query.error) return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <Skeleton>
      <View className="h-44 rounded-card bg-surfaceMuted" />
    </Skeleton>
  );
}
