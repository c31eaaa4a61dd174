import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { Linking, View } from 'react-native';

import { hasErrorCode, useIsOnline } from '@/api';
import {
  EmptyState,
  Icon,
  NavigationRow,
  Notice,
  RowGroup,
  Skeleton,
  ValueRow,
} from '@/components';
import { copyText } from '@/feedback';
import { useTranslation } from '@/i18n';

import { LabelResult } from './LabelResult';
import type { useLabelLookup } from './queries';

const OFFICIAL_SITE_URL = 'https://www.kmts.gov.tr';

export function LookupOutcome({ lookup }: { readonly lookup: ReturnType<typeof useLabelLookup> }) {
  const { t } = useTranslation();
  switch (lookup.status) {
    case 'idle':
      return (
        <EmptyState
          icon={ScanLine}
          title={t('kmts.start.title')}
          message={t('kmts.start.message')}
        />
      );
    case 'pending':
      return (
        <Skeleton>
          <View className="h-44 rounded-card bg-surfaceMuted" />
          <View className="mt-4 h-52 rounded-group bg-surfaceMuted" />
        </Skeleton>
      );
    case 'success':
      return <LabelResult label={lookup.data} />;
    case 'error':
      return (
        <LookupFailure
          error={lookup.error}
          code={lookup.variables}
          onRetry={() => lookup.mutate(lookup.variables)}
        />
      );
  }
}

interface LookupFailureProps {
  readonly error: Error;
  readonly code: string;
  readonly onRetry: () => void;
}

function LookupFailure({ error, code, onRetry }: LookupFailureProps) {
  const { t, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const isNotFound = hasErrorCode(error, 'kmts_label_not_found');
  return (
    <>
      {isNotFound ? (
        <EmptyState
          icon={SearchX}
          tone="error"
          title={translateError(error)}
          message={t('kmts.notFoundAdvice')}
        />
      ) : (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('kmts.notChecked')}
          message={translateError(error)}
        />
      )}
      <RowGroup>
        <ValueRow
          label={t('kmts.code')}
          value={code}
          isMonospaced
          trailing={<Icon icon={Copy} size={16} color="accent" />}
          onPress={() => copyText(code)}
        />
      </RowGroup>
      {!isNotFound && (
        <RowGroup>
          <NavigationRow
            icon={RefreshCw}
            title={t('common.retry')}
            isDisabled={!isOnline}
            onPress={onRetry}
          />
          <NavigationRow
            icon={ExternalLink}
            title={t('kmts.officialSite.title')}
            subtitle={t('kmts.officialSite.hint')}
            onPress={async () => {
              copyText(code);
              await Linking.openURL(OFFICIAL_SITE_URL);
            }}
          />
        </RowGroup>
      )}
    </>
  );
}
