import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon, Pressable, Text } from '@/components';
import { playHaptic } from '@/feedback';
import { useTranslation } from '@/i18n';
import { useIsJeweller } from '@/session';

import { tabs } from './tabs.registry';

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isJeweller = useIsJeweller();
  const visibleTabs = tabs.filter(({ isJewellerOnly = false }) => isJeweller || !isJewellerOnly);
  const activeTab = visibleTabs.find(
    ({ routeName }) => routeName === state.routes[state.index]?.name
  );
  // A route whose tab is hidden is opened from the Menu.
  const activeRouteName = activeTab?.routeName ?? 'menu';

  function selectTab(routeName: string) {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    playHaptic('selection');
    // A screen that is already focused scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-1"
      style={{ paddingBottom: insets.bottom }}>
      {visibleTabs.map(({ routeName, icon, labelKey }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'accent' : 'textTertiary';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            className="min-w-[16%] grow items-center gap-0.5 px-1 pb-1.5 pt-2"
            onPress={() => selectTab(routeName)}>
            <Icon icon={icon} size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
