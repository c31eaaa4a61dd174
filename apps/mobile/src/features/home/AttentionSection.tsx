import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { NavigationRow, Row, RowGroup, Section } from '@/components';
import { useTranslation } from '@/i18n';
import type { AttentionItem } from '@/navigation';

interface AttentionSectionProps {
  /** The items of each feature, or undefined where they are not loaded. */
  readonly groups: readonly (readonly AttentionItem[] | undefined)[];
}

export function AttentionSection({ groups }: AttentionSectionProps) {
  const { t } = useTranslation();
  const items = groups.flatMap((group) => group ?? []);

  // "All caught up" is true only once every feature has reported.
  if (items.length === 0 && groups.includes(undefined)) return null;
  return (
    <Section label={t('home.attention')}>
      <RowGroup>
        {items.map(({ href, ...rowProps }) => (
          <NavigationRow key={rowProps.title} {...rowProps} onPress={() => router.navigate(href)} />
        ))}
        {items.length === 0 && (
          <Row
            icon={CircleCheck}
            tone="success"
            title={t('home.nothingWaiting.title')}
            subtitle={t('home.nothingWaiting.message')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
