import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Button, Notice } from '@/components';
import { useTranslation } from '@/i18n';

import { MAX_LINE_COUNT, type DocumentForm } from './documentSchema';
import { LineFields } from './LineFields';
import { emptyLine } from './lineValues';
import type { DocumentSetup } from './setup';
import { hasMixedGoods } from './useInvoiceSplit';

interface LineListProps {
  readonly setup: DocumentSetup;
  readonly form: DocumentForm;
}

export function LineList({ setup, form }: LineListProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const isMixed = useWatch({
    control,
    name: 'lines',
    compute: (lines) => hasMixedGoods(setup.docType, lines),
  });

  return (
    <>
      {fields.map((field, index) => (
        <LineFields
          key={field.id}
          setup={setup}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {isMixed && <Notice tone="warning" message={t('documents.split.notice')} />}
      {fields.length < MAX_LINE_COUNT && (
        <Button
          label={t('documents.line.add')}
          icon={Plus}
          variant="dashed"
          onPress={() => append(emptyLine, { shouldFocus: false })}
        />
      )}
    </>
  );
}
