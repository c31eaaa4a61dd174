import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon, Pressable, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { filterVisibleEntries, type NavigationEntry } from '@/navigation';
import { useProfile } from '@/session';

export function QuickActions({ entries }: { readonly entries: readonly NavigationEntry[] }) {
  const { t } = useTranslation();
  const visibleEntries = filterVisibleEntries(entries, useProfile());

  if (visibleEntries.length === 0) return null;
  return (
    <View className="flex-row gap-2">
      {visibleEntries.map(({ icon, labelKey, href }) => (
        <Pressable
          key={labelKey}
          onPress={() => router.navigate(href)}
          className="flex-1 items-center gap-2 rounded-group border border-border bg-surface px-0.5 pb-3 pt-3.5">
          <Icon icon={icon} size={22} color="accent" />
          <Text variant="label" maxFontSizeMultiplier={1.25} className="text-center">
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
