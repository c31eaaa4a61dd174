import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { api, hasErrorCode, invalidateResources, type Metal } from '@/api';
import { Button, ErrorNotice, Sheet, Text } from '@/components';
import { showErrorToast } from '@/feedback';
import { useFormatter } from '@/format';
import { DecimalField, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

import { rateSchema } from '../rates';
import { closePrompt } from './prompts';

const schema = z.object({ rate: rateSchema });

interface ReferenceRateSheetProps {
  readonly isOpen: boolean;
  readonly metal: Metal;
}

export function ReferenceRateSheet({ isOpen, metal }: ReferenceRateSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const form = useSchemaForm(schema, { rate: '' });
  const typedRate = rateSchema.safeParse(useWatch({ control: form.control, name: 'rate' })).data;
  const { submit, isSubmitting, error } = useSubmit(form, async ({ rate }) => {
    await api.put('/rates/reference', { body: { metal, rate } }).catch((putError: unknown) => {
      // A colleague entered the rate first, and that one applies.
      if (!hasErrorCode(putError, 'reference_rate_already_set')) throw putError;
      showErrorToast(putError);
    });
    invalidateResources('rates');
    closePrompt(true);
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closePrompt(false)}
      title={t(`documents.referenceRate.titles.${metal}`)}>
      <Text color="textSecondary">{t('documents.referenceRate.explanation')}</Text>
      <DecimalField
        control={form.control}
        name="rate"
        label={t('documents.referenceRate.label')}
        hint={typedRate && t('documents.referenceRate.perGram', { rate: formatMoney(typedRate) })}
        prefix="₺"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('documents.referenceRate.save')}
        onPress={submit}
        isLoading={isSubmitting}
        requiresConnection
      />
    </Sheet>
  );
}
