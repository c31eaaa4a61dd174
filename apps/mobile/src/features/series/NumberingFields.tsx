import { useWatch } from 'react-hook-form';

import { RowGroup, ValueRow } from '@/components';
import { TextField } from '@/forms';
import { useTranslation } from '@/i18n';

import { buildFirstNumber, newSeriesSchema, PREFIX_LENGTH, type NewSeriesForm } from './schema';

/** The prefix and first sequence number of a new series, with a preview of its first number. */
export function NumberingFields({ control }: Pick<NewSeriesForm, 'control'>) {
  const { t } = useTranslation();
  const { data: series } = newSeriesSchema.safeParse(useWatch({ control }));

  return (
    <>
      <TextField
        control={control}
        name="prefix"
        label={t('series.prefix')}
        hint={t('series.prefixHint')}
        autoCapitalize="characters"
        autoComplete="off"
        maxLength={PREFIX_LENGTH}
        isMonospaced
        formatText={(text) => text.toUpperCase()}
      />
      <TextField
        control={control}
        name="next_no"
        label={t('series.firstSequence')}
        hint={t('series.firstSequenceHint')}
        placeholder="1"
        inputMode="numeric"
        returnKeyType="done"
        maxLength={12}
        isOptional
        isMonospaced
      />
      <RowGroup>
        <ValueRow
          label={t('series.firstNumber')}
          value={series && buildFirstNumber(series.prefix, series.next_no)}
          isMonospaced
        />
      </RowGroup>
    </>
  );
}
