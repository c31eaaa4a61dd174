import Big from 'big.js';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { api, invalidateResources, type LegalSettingName } from '@/api';
import { Text } from '@/components';
import { showToast } from '@/feedback';
import { formatDate, getBusinessDate } from '@/format';
import {
  createMessage,
  DateField,
  dateSchema,
  DecimalField,
  FormScreen,
  useSchemaForm,
} from '@/forms';
import { useTranslation } from '@/i18n';

import { getUnit, settingNames } from './legalSettings';
import { LegalSettingValues } from './LegalSettingValues';
import { useLegalSettings } from './queries';

const effectiveFromSchema = dateSchema.refine(
  (date) => date >= getBusinessDate(),
  createMessage('compliance.settings.pastDate')
);

export function LegalSettingEditorScreen() {
  const params = useLocalSearchParams<{ name: string }>();
  const name = settingNames.find((candidate) => candidate === params.name);
  return name ? <SettingForm name={name} /> : <Redirect href="/legal-settings" />;
}

function SettingForm({ name }: { readonly name: LegalSettingName }) {
  const { t } = useTranslation();
  const unit = getUnit(name);
  const settings = useLegalSettings().data?.items;
  const form = useSchemaForm(
    z.object({ value: unit.schema, effective_from: effectiveFromSchema }),
    {
      value: '',
      effective_from: formatDate(getBusinessDate()),
    }
  );

  return (
    <FormScreen
      title={t(`compliance.settings.names.${name}`)}
      form={form}
      onSubmit={async ({ value, effective_from }, leaveScreen) => {
        await api.put('/legal-settings/{name}/{effective_from}', {
          path: { name, effective_from },
          body: { value: Big(value).div(unit.scale).toFixed() },
        });
        invalidateResources('legal-settings', 'rates');
        showToast(t('common.saved'));
        leaveScreen();
      }}>
      <Text color="textSecondary">{t(`compliance.settings.descriptions.${name}`)}</Text>
      {settings && <LegalSettingValues name={name} settings={settings} />}
      <DecimalField
        control={form.control}
        name="value"
        label={t('compliance.settings.newValue')}
        {...unit.affixes}
        minDecimals={unit.name === 'money' ? 2 : 0}
        autoFocus
      />
      <DateField
        control={form.control}
        name="effective_from"
        label={t('compliance.settings.startDate')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
