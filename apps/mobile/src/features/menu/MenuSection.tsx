import { router } from 'expo-router';

import { NavigationRow, RowGroup, Section } from '@/components';
import { useTranslation } from '@/i18n';
import { filterVisibleEntries, type NavigationEntry } from '@/navigation';
import { useProfile } from '@/session';

export interface MenuSectionProps extends Pick<NavigationEntry, 'labelKey' | 'isVisible'> {
  readonly entries: readonly NavigationEntry[];
}

export function MenuSection({ labelKey, entries, isVisible }: MenuSectionProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const visibleEntries = filterVisibleEntries(entries, profile);

  if (visibleEntries.length === 0 || isVisible?.(profile) === false) return null;
  return (
    <Section label={t(labelKey)}>
      <RowGroup>
        {visibleEntries.map((entry) => (
          <NavigationRow
            key={entry.labelKey}
            icon={entry.icon}
            title={t(entry.labelKey)}
            onPress={() => router.navigate(entry.href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
