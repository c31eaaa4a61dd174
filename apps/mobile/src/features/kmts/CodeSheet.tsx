import { z } from 'zod';

import { Button, Sheet } from '@/components';
import { createTextSchema, TextField, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

const codeSchema = z.object({ code: createTextSchema(512) });

interface CodeSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onSubmit: (code: string) => void;
}

/** Keeps the last typed code, so that a typing mistake can be corrected. */
export function CodeSheet({ onSubmit, ...sheetProps }: CodeSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeSchema, { code: '' });
  const { submit } = useSubmit(form, ({ code }) => onSubmit(code));
  return (
    <Sheet {...sheetProps} title={t('kmts.typeCode')}>
      <TextField
        control={form.control}
        name="code"
        label={t('kmts.code')}
        hint={t('kmts.codeHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        isMonospaced
        returnKeyType="search"
        onSubmitEditing={submit}
      />
      <Button label={t('kmts.lookUp')} onPress={submit} requiresConnection />
    </Sheet>
  );
}
