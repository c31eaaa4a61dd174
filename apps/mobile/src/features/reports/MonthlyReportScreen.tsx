import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import {
  Button,
  ErrorNotice,
  IconButton,
  NeedsConnectionHint,
  QueryView,
  StackScreen,
  Text,
  useDisclosure,
} from '@/components';
import { getMonthPeriod, useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { useMonthlyReport, useShareReport } from './queries';
import { ReportEmailSheet } from './ReportEmailSheet';
import { ReportTotals } from './ReportTotals';

export function MonthlyReportScreen() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const isOnline = useIsOnline();
  const emailSheet = useDisclosure();
  const [monthOffset, setMonthOffset] = useState(0);
  const firstDay = getMonthPeriod(monthOffset).start_date;
  const month = firstDay.slice(0, 7);
  const query = useMonthlyReport(month);
  const share = useShareReport(month);

  return (
    <StackScreen
      title={t('reports.title')}
      onRefresh={query.refetch}
      toolbar={
        <View className="flex-row items-center gap-2 pb-1">
          <IconButton
            icon={ChevronLeft}
            variant="subtle"
            label={t('reports.previousMonth')}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <Text variant="subheading" aria-live="polite" className="flex-1 text-center">
            {formatMonth(firstDay)}
          </Text>
          <IconButton
            icon={ChevronRight}
            variant="subtle"
            label={t('reports.nextMonth')}
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
      }
      footer={
        <>
          <ErrorNotice error={share.error} />
          {!isOnline && <NeedsConnectionHint />}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('reports.email.action')}
              icon={Mail}
              variant="secondary"
              onPress={emailSheet.open}
              isDisabled={!isOnline}
              className="min-w-[45%] grow"
            />
            <Button
              label={t('reports.share')}
              icon={Share}
              onPress={() => share.mutate()}
              isLoading={share.isPending}
              isDisabled={!isOnline}
              className="min-w-[45%] grow"
            />
          </View>
        </>
      }>
      <QueryView query={query}>{({ totals }) => <ReportTotals totals={totals} />}</QueryView>
      <ReportEmailSheet
        isOpen={emailSheet.isOpen}
        onClose={emailSheet.close}
        subtitle={formatMonth(firstDay)}
        month={month}
      />
    </StackScreen>
  );
}
