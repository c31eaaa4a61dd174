import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import {
  NavigationRow,
  OptionSheet,
  RowGroup,
  Section,
  useDisclosure,
  type SelectionProps,
} from '@/components';
import { languageOptions, useTranslation } from '@/i18n';
import { usePreferences } from '@/storage';

export function PreferencesSection() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const systemOption = { value: 'system', label: t('menu.followDevice') } as const;
  return (
    <Section label={t('menu.sections.preferences')}>
      <RowGroup>
        <PreferenceRow
          icon={Languages}
          title={t('menu.language')}
          options={[systemOption, ...languageOptions]}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
        <PreferenceRow
          icon={SunMoon}
          title={t('menu.appearance')}
          options={[
            systemOption,
            { value: 'light', label: t('menu.light') },
            { value: 'dark', label: t('menu.dark') },
          ]}
          value={preferences.appearance}
          onChange={(appearance) => usePreferences.setState({ appearance })}
        />
      </RowGroup>
    </Section>
  );
}

interface PreferenceRowProps<Value extends string> extends SelectionProps<Value> {
  readonly icon: LucideIcon;
  readonly title: string;
}

function PreferenceRow<Value extends string>({
  icon,
  title,
  ...selection
}: PreferenceRowProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = selection.options.find(({ value }) => value === selection.value);
  return (
    <>
      <NavigationRow icon={icon} title={title} value={selectedOption?.label} onPress={sheet.open} />
      <OptionSheet isOpen={sheet.isOpen} onClose={sheet.close} title={title} {...selection} />
    </>
  );
}
