import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { Series, SeriesKind } from '@/api';
import {
  Button,
  ErrorNotice,
  FieldFrame,
  Picker,
  SegmentedControl,
  useDisclosure,
} from '@/components';
import { useStringField, type FieldBinding } from '@/forms';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { NewSeriesSheet } from './NewSeriesSheet';
import { useSeriesList } from './queries';
import { invoiceKinds, PENDING_CHOICE } from './schema';

const modes = ['default', 'other'] as const;

interface SeriesFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  /** Undefined for an invoice whose type is not known yet. Both invoice kinds are then offered. */
  readonly kind: SeriesKind | undefined;
  readonly branchId: string;
  /** Lets the editor resolve `kind` when it is first needed. */
  readonly onSelectOther?: () => void;
}

/** A form field that holds a series ID, or an empty string for the default. Hidden for staff. */
export function SeriesField<Values extends FieldValues, Output>(
  props: SeriesFieldProps<Values, Output>
) {
  return useIsManager() && <SeriesChoice {...props} />;
}

function SeriesChoice<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  branchId,
  onSelectOther,
}: SeriesFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, error, setValue } = useStringField({ control, name });
  const query = useSeriesList();
  const sheet = useDisclosure();
  const kinds: readonly SeriesKind[] = kind ? [kind] : invoiceKinds;
  const candidates =
    query.data?.filter((series) => !series.is_archived && kinds.includes(series.kind)) ?? [];
  const selectedSeries = query.data?.find(({ id }) => id === value);
  const isSelectionObsolete = selectedSeries !== undefined && !candidates.includes(selectedSeries);

  useEffect(() => {
    if (isSelectionObsolete) setValue(PENDING_CHOICE);
  }, [isSelectionObsolete, setValue]);

  function describeDefault(): string | undefined {
    if (value !== '' || !query.data) return undefined;
    if (!kind) return t('series.defaultByBuyer');
    const series = candidates.find(({ default_for_branch_ids }) =>
      default_for_branch_ids.includes(branchId)
    );
    return series
      ? t('series.nextNumberHint', { number: series.next_number })
      : t('series.noDefault');
  }

  function getLabel(series: Series): string {
    return kind ? series.prefix : `${series.prefix} · ${t(`series.kinds.${series.kind}`)}`;
  }

  function selectMode(mode: (typeof modes)[number]) {
    if (mode === 'default') {
      setValue('');
    } else if (value === '') {
      setValue(PENDING_CHOICE);
      onSelectOther?.();
    }
  }

  return (
    <View className="gap-2">
      <FieldFrame label={t('series.label')} hint={describeDefault()}>
        <SegmentedControl
          className="min-h-[52px]"
          accessibilityLabel={t('series.label')}
          options={modes.map((mode) => ({ value: mode, label: t(`series.modes.${mode}`) }))}
          value={value === '' ? 'default' : 'other'}
          onChange={selectMode}
        />
      </FieldFrame>
      {value !== '' && (
        <>
          <Picker
            label={t('series.otherSeries')}
            isLabelHidden
            placeholder={t('series.select')}
            options={candidates.map((series) => ({ value: series.id, label: getLabel(series) }))}
            value={value}
            onChange={setValue}
            hint={
              selectedSeries && t('series.nextNumberHint', { number: selectedSeries.next_number })
            }
            error={error}
          />
          <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />
          <Button
            label={t('series.add')}
            icon={Plus}
            variant="dashed"
            size="small"
            onPress={sheet.open}
          />
        </>
      )}
      <NewSeriesSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        kind={kind}
        onCreated={({ id }) => setValue(id)}
      />
    </View>
  );
}
