import { useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { api, invalidateResources, type Series } from '@/api';
import { Notice, QueryFallback, RowGroup, StackScreen, SwitchRow, ValueRow } from '@/components';
import { showToast } from '@/feedback';
import { FormScreen, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';

import { BranchDefaults } from './BranchDefaults';
import { useSeries } from './queries';

const updateSchema = z.object({
  expected_version: z.number(),
  is_archived: z.boolean(),
  default_for_branch_ids: z.array(z.string()),
});

export function EditSeriesScreen() {
  const { t } = useTranslation();
  const query = useSeries(useLocalSearchParams<{ id: string }>().id);

  if (query.data) return <SeriesEditor series={query.data} />;
  return (
    <StackScreen title={t('series.label')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function SeriesEditor({ series }: { readonly series: Series }) {
  const { t } = useTranslation();
  const form = useSchemaForm(updateSchema, {
    expected_version: series.version,
    is_archived: series.is_archived,
    default_for_branch_ids: series.default_for_branch_ids,
  });
  const { field: archivedField } = useController({ control: form.control, name: 'is_archived' });
  const { field: defaultsField } = useController({
    control: form.control,
    name: 'default_for_branch_ids',
  });
  const isDefault = defaultsField.value.length > 0;

  return (
    <FormScreen
      title={t('series.editTitle', { prefix: series.prefix })}
      form={form}
      onSubmit={async (body, leaveScreen) => {
        await api.put('/series/{id}', { path: { id: series.id }, body });
        invalidateResources('series');
        showToast(t('common.saved'));
        leaveScreen();
      }}>
      <RowGroup>
        <ValueRow label={t('series.kind')} value={t(`series.kinds.${series.kind}`)} />
        <ValueRow label={t('series.nextNumber')} value={series.next_number} isMonospaced />
      </RowGroup>
      {!archivedField.value && (
        <BranchDefaults
          seriesId={series.id}
          kind={series.kind}
          branchIds={defaultsField.value}
          onChange={defaultsField.onChange}
        />
      )}
      {isDefault ? (
        <Notice message={t('series.errors.series_is_default')} />
      ) : (
        <RowGroup>
          <SwitchRow
            title={t('series.archive')}
            subtitle={t('series.archiveHint')}
            isOn={archivedField.value}
            onChange={archivedField.onChange}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
