import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';

import type { SanctionsQueryListItem } from '@/api';
import { NavigationRow, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { formatTerms } from './labels';
import { openSearchResult } from './routes';

const kindIcons = { person: User, company: Building, address: MapPin };

export function HistoryRow({ search }: { readonly search: SanctionsQueryListItem }) {
  const { t, language } = useTranslation();
  const { formatShortDateTime } = useFormatter();
  const hasHits = search.hit_count > 0;
  return (
    <NavigationRow
      icon={kindIcons[search.kind]}
      tone={hasHits ? 'warning' : 'neutral'}
      title={formatTerms(search.terms, language)}
      subtitle={
        <>
          {`${formatShortDateTime(search.queried_at)} · `}
          <Text variant="caption" color={hasHits ? 'warning' : 'textSecondary'}>
            {hasHits
              ? t('sanctions.history.hitCount', { count: search.hit_count })
              : t('sanctions.result.noMatch')}
          </Text>
        </>
      }
      onPress={() => openSearchResult(search.id)}
    />
  );
}
