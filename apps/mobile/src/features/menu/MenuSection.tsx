import { router } from 'expo-router';

import { NavigationRow, RowGroup, Section } from '@/components';
import { useTranslation, type TranslationKey } from '@/i18n';
import { filterVisibleEntries, type NavigationEntry } from '@/navigation';
import { isManager, useProfile } from '@/session';

interface MenuSectionProps {
  readonly labelKey: TranslationKey;
  readonly entries: readonly NavigationEntry[];
  readonly isManagerOnly: boolean;
}

export function MenuSection({ labelKey, entries, isManagerOnly }: MenuSectionProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const visibleEntries = filterVisibleEntries(entries, profile);

  if (visibleEntries.length === 0 || (isManagerOnly && !isManager(profile))) return null;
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
