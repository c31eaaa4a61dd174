import { router } from 'expo-router';

import { Notice, QueryView, Section, StackScreen, TextButton } from '@/components';
import { useTranslation } from '@/i18n';

import { settingNames } from './legalSettings';
import { LegalSettingValues } from './LegalSettingValues';
import { useLegalSettings } from './queries';

export function LegalSettingsScreen() {
  const { t } = useTranslation();
  const query = useLegalSettings();

  return (
    <StackScreen title={t('compliance.settings.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            <Notice message={t('compliance.settings.explanation')} />
            {settingNames.map((name) => (
              <Section
                key={name}
                label={t(`compliance.settings.names.${name}`)}
                action={
                  <TextButton
                    label={t('common.change')}
                    onPress={() =>
                      router.navigate({ pathname: '/legal-settings/[name]', params: { name } })
                    }
                  />
                }>
                <LegalSettingValues name={name} settings={items} />
              </Section>
            ))}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
