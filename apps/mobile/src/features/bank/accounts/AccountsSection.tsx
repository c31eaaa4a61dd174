import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsOnline, type BankAccount } from '@/api';
import { NeedsConnectionHint, Section, TextButton } from '@/components';
import { getBusinessDate, useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { useAccountRefresh } from './queries';

const CARD_GAP = 8;

interface AccountsSectionProps extends PropsWithChildren {
  readonly accounts: readonly BankAccount[];
  /** Makes scrolling stop at the start of a card. */
  readonly cardWidth?: number;
}

/** A scrolling row of account cards under the time of the last refresh and the Refresh button. */
export function AccountsSection({ accounts, cardWidth, children }: AccountsSectionProps) {
  const { t } = useTranslation();
  const { formatTime, formatShortDateTime } = useFormatter();
  const isOnline = useIsOnline();
  const { refreshAccounts, isRefreshing } = useAccountRefresh();

  function formatLabel(): string {
    const refreshTimes = accounts.flatMap((account) => account.refreshed_at ?? []).map(Date.parse);
    if (refreshTimes.length === 0) return t('bank.accounts.section');
    const latestTime = Math.max(...refreshTimes);
    const isToday = getBusinessDate(latestTime) === getBusinessDate();
    const timeText = isToday ? formatTime(latestTime) : formatShortDateTime(latestTime);
    return `${t('bank.accounts.section')} · ${timeText}`;
  }

  return (
    <Section
      label={formatLabel()}
      action={
        isOnline ? (
          <TextButton
            label={t('common.refresh')}
            icon={RefreshCw}
            onPress={refreshAccounts}
            isLoading={isRefreshing}
          />
        ) : (
          <NeedsConnectionHint />
        )
      }>
      <View className="-mx-4 mt-1">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          decelerationRate="fast"
          snapToInterval={cardWidth && cardWidth + CARD_GAP}
          contentContainerClassName="gap-2 px-4">
          {children}
        </ScrollView>
      </View>
    </Section>
  );
}
