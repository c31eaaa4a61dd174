import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { api, invalidateResources } from '@/api';
import { showToast } from '@/feedback';
import { FormScreen, SelectField, TextField, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { organisationSchema, sectors } from './schema';

export function OrganisationScreen() {
  const { t } = useTranslation();
  // A live update must not replace the version on which the edit is based.
  const [organisation] = useState(useProfile().organisation);
  const form = useSchemaForm(organisationSchema, organisation);
  const { control } = form;
  const sector = useWatch({ control, name: 'sector' });

  return (
    <FormScreen
      title={t('team.organisation.title')}
      form={form}
      onSubmit={async (details, leaveScreen) => {
        await api.put('/organisation', {
          body: { ...details, expected_version: organisation.version },
        });
        invalidateResources('profile', 'kyc-form');
        showToast(t('common.saved'));
        leaveScreen();
      }}>
      <TextField
        control={control}
        name="name"
        label={t('team.organisation.name')}
        hint={t('team.organisation.nameHint')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <SelectField
        control={control}
        name="sector"
        label={t('team.organisation.sector')}
        hint={sector === 'lodging' ? t('team.organisation.lodgingHint') : undefined}
        options={sectors.map((value) => ({ value, label: t(`team.sectors.${value}`) }))}
      />
      <TextField
        control={control}
        name="tax_id"
        label={t('team.organisation.taxId')}
        inputMode="numeric"
        isMonospaced
      />
      <TextField
        control={control}
        name="tax_office"
        label={t('team.organisation.taxOffice')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label={t('team.organisation.address')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="district"
          label={t('team.organisation.district')}
          autoCapitalize="words"
          className="flex-1"
        />
        <TextField
          control={control}
          name="city"
          label={t('team.organisation.city')}
          autoCapitalize="words"
          returnKeyType="done"
          className="flex-1"
        />
      </View>
    </FormScreen>
  );
}
