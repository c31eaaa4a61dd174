import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Series, SeriesKind } from '@/api';
import { Button, ErrorNotice, Sheet, type SheetProps } from '@/components';
import { SegmentedField, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

import { NumberingFields } from './NumberingFields';
import { createSeries } from './queries';
import { invoiceKinds, useNewSeriesForm } from './schema';

interface NewSeriesSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Undefined lets the user choose between the two invoice kinds. */
  readonly kind: SeriesKind | undefined;
  readonly onCreated: (series: Series) => void;
}

export function NewSeriesSheet({ isOpen, onClose, kind, onCreated }: NewSeriesSheetProps) {
  const { t } = useTranslation();
  const [id, setId] = useState(randomUUID);
  const form = useNewSeriesForm();
  const { submit, isSubmitting, error } = useSubmit(form, async (fields) => {
    onCreated(await createSeries({ ...fields, id, kind: kind ?? fields.kind }));
    onClose();
    form.reset();
    setId(randomUUID());
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('series.new')}
      subtitle={kind && t(`series.kinds.${kind}`)}>
      {kind === undefined && (
        <SegmentedField
          control={form.control}
          name="kind"
          label={t('series.kind')}
          options={invoiceKinds.map((value) => ({ value, label: t(`series.kinds.${value}`) }))}
        />
      )}
      <NumberingFields control={form.control} />
      <ErrorNotice error={error} />
      <Button
        label={t('series.saveAndSelect')}
        onPress={submit}
        isLoading={isSubmitting}
        requiresConnection
      />
    </Sheet>
  );
}
