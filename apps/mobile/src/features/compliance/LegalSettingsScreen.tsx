import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { api, invalidateResources, type LegalSetting } from '@/api';
import {
  IconButton,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Section,
  StackScreen,
  Tag,
  TextButton,
} from '@/components';
import { requestConfirmation } from '@/feedback';
import { getBusinessDate, useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { getDisplayValue, getUnit, settingNames } from './legalSettings';

export function LegalSettingsScreen() {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['legal-settings'],
    queryFn: ({ signal }) => api.get('/legal-settings', { signal }),
  });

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
                      router.push({ pathname: '/legal-settings/[name]', params: { name } })
                    }
                  />
                }>
                <RowGroup>
                  {items
                    .filter((setting) => setting.name === name)
                    .map((setting) => (
                      <SettingRow key={setting.effective_from} setting={setting} />
                    ))}
                </RowGroup>
              </Section>
            ))}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}

function SettingRow({ setting }: { readonly setting: LegalSetting }) {
  const { t } = useTranslation();
  const { formatNumber, formatLongDate } = useFormatter();
  const { name, effective_from, is_statutory } = setting;

  async function removeValue() {
    const isConfirmed = await requestConfirmation({
      title: t('compliance.settings.removeTitle'),
      message: t('compliance.settings.removeMessage'),
      confirmLabel: t('common.remove'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.delete('/legal-settings/{name}/{effective_from}', { path: { name, effective_from } });
    invalidateResources('legal-settings', 'rates');
  }

  return (
    <Row
      title={t(`compliance.units.${getUnit(name).name}`, {
        value: formatNumber(getDisplayValue(setting)),
      })}
      subtitle={t('compliance.settings.effectiveFrom', { date: formatLongDate(effective_from) })}
      trailing={
        effective_from > getBusinessDate() && (
          <Tag tone="accent" label={t('compliance.settings.scheduled')} />
        )
      }
      action={
        !is_statutory && (
          <IconButton
            icon={X}
            variant="subtle"
            label={t('common.remove')}
            onPress={removeValue}
            className="-mx-2"
          />
        )
      }
    />
  );
}
