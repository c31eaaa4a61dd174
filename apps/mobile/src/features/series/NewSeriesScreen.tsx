import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { showToast } from '@/feedback';
import { FormScreen, SelectField } from '@/forms';
import { useTranslation } from '@/i18n';

import { BranchDefaults } from './BranchDefaults';
import { NumberingFields } from './NumberingFields';
import { createSeries } from './queries';
import { seriesKinds, useNewSeriesForm } from './schema';

export function NewSeriesScreen() {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const form = useNewSeriesForm();
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { field: defaultsField } = useController({ control, name: 'default_for_branch_ids' });

  return (
    <FormScreen
      title={t('series.new')}
      form={form}
      onSubmit={async (fields, leaveScreen) => {
        await createSeries({ ...fields, id });
        showToast(t('common.saved'));
        leaveScreen();
      }}>
      <SelectField
        control={control}
        name="kind"
        label={t('series.kind')}
        options={seriesKinds.map((value) => ({ value, label: t(`series.kinds.${value}`) }))}
      />
      <NumberingFields control={control} />
      <BranchDefaults
        seriesId={id}
        kind={kind}
        branchIds={defaultsField.value}
        onChange={defaultsField.onChange}
      />
    </FormScreen>
  );
}
