import { TabScreen } from '@/components';
import { useTranslation } from '@/i18n';

import { MenuSection } from './MenuSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { menuSections } from './registry';
import { SignOutButton } from './SignOutButton';

export function MenuScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('menu.title')}>
      <ProfileCard />
      {menuSections.map((section) => (
        <MenuSection key={section.labelKey} {...section} />
      ))}
      <PreferencesSection />
      <SignOutButton />
    </TabScreen>
  );
}
