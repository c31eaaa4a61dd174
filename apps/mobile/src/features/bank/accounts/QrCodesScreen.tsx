import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button, IconButton, StackScreen, Text } from '@/components';
import { useAdapters } from '@/device/adapters';
import { copyText } from '@/feedback';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { formatIban } from './iban';
import { openAccountPage } from './navigation';
import { getCodeLabelKey, QrCodeCard } from './QrCodeCard';
import { RouteAccount, type AccountProps } from './RouteAccount';

export function QrCodesScreen() {
  return <RouteAccount screen={QrCodes} />;
}

function QrCodes({ account }: AccountProps) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const isManager = useIsManager();
  const paymentDetails = [account.holder_name, account.bank, formatIban(account.iban)].join('\n');
  return (
    <StackScreen
      title={t('bank.qr.title')}
      actions={
        isManager && (
          <IconButton
            icon={ScanLine}
            label={t('bank.qr.scan')}
            onPress={() => openAccountPage(account, 'scan')}
            className="-mr-2.5"
          />
        )
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('bank.qr.copyIban')}
            icon={Copy}
            variant="secondary"
            onPress={() => copyText(account.iban)}
            className="grow"
          />
          <Button
            label={t('common.share')}
            icon={Share}
            onPress={() => sharing.shareText(paymentDetails)}
            className="grow"
          />
        </View>
      }>
      <QrPager key={account.qr_codes.length} account={account} />
    </StackScreen>
  );
}

/** Pages through the bank's codes, newest first, and then the IBAN code. */
function QrPager({ account }: AccountProps) {
  const { t } = useTranslation();
  const { width: pageWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pages = [undefined, ...account.qr_codes].reverse();
  const hasSeveralPages = pages.length > 1;

  function showPage(index: number) {
    const wrappedIndex = (index + pages.length) % pages.length;
    scrollViewRef.current?.scrollTo({ x: wrappedIndex * pageWidth });
  }

  return (
    <View className="-mx-4 -mt-1.5 gap-1">
      <View className="min-h-11 flex-row items-center justify-center px-4">
        {hasSeveralPages && (
          <IconButton
            icon={ChevronLeft}
            variant="subtle"
            label={t('bank.qr.previous')}
            onPress={() => showPage(pageIndex - 1)}
          />
        )}
        <Text
          weight="medium"
          color="textSecondary"
          aria-live="polite"
          className="min-w-44 shrink text-center">
          {t(getCodeLabelKey(pages[pageIndex]))}
          {hasSeveralPages && ` · ${pageIndex + 1}/${pages.length}`}
        </Text>
        {hasSeveralPages && (
          <IconButton
            icon={ChevronRight}
            variant="subtle"
            label={t('bank.qr.next')}
            onPress={() => showPage(pageIndex + 1)}
          />
        )}
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }>
        {pages.map((code, index) => (
          <View
            key={code?.id ?? account.id}
            aria-hidden={index !== pageIndex}
            className="px-4"
            style={{ width: pageWidth }}>
            <QrCodeCard account={account} code={code} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
