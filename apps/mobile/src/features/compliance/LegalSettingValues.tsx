import X from 'lucide-react-native/icons/x';

import { api, invalidateResources, type LegalSetting, type LegalSettingName } from '@/api';
import { IconButton, Row, RowGroup, Tag } from '@/components';
import { requestConfirmation } from '@/feedback';
import { getBusinessDate, useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { getDisplayValue, getUnit } from './legalSettings';

interface LegalSettingValuesProps {
  readonly name: LegalSettingName;
  readonly settings: readonly LegalSetting[];
}

/** The current and the scheduled values of one setting. */
export function LegalSettingValues({ name, settings }: LegalSettingValuesProps) {
  return (
    <RowGroup>
      {settings
        .filter((setting) => setting.name === name)
        .map((setting) => (
          <SettingRow key={setting.effective_from} setting={setting} />
        ))}
    </RowGroup>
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
