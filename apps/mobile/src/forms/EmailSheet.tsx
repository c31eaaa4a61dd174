import { z } from 'zod';

import { Button, ErrorNotice, Sheet, type SheetProps } from '@/components';

import { emailSchema } from './schemas';
import { TextField } from './textFields';
import { useSchemaForm } from './useSchemaForm';
import { useSubmit } from './useSubmit';

const schema = z.object({ email: emailSchema });

interface EmailSheetProps extends SheetProps {
  readonly label: string;
  readonly hint?: string;
  readonly submitLabel: string;
  readonly initialEmail: string | undefined;
  /** The sheet closes when this resolves, and shows a rejection. */
  readonly onSend: (email: string) => Promise<void>;
}

export function EmailSheet({
  label,
  hint,
  submitLabel,
  initialEmail = '',
  onSend,
  ...sheetProps
}: EmailSheetProps) {
  const form = useSchemaForm(schema, { email: initialEmail });
  const { submit, isSubmitting, error } = useSubmit(form, async ({ email }) => {
    await onSend(email);
    sheetProps.onClose();
  });

  return (
    <Sheet {...sheetProps}>
      <TextField
        control={form.control}
        name="email"
        label={label}
        hint={hint}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={submitLabel} onPress={submit} isLoading={isSubmitting} requiresConnection />
    </Sheet>
  );
}
