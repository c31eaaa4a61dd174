import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button, ErrorNotice, StackScreen, type StackScreenProps } from '@/components';
import { useTranslation } from '@/i18n';
import { useDiscardGuard, type LeaveScreen } from '@/navigation';

import { useSubmit, type ErrorFields } from './useSubmit';

interface FormScreenProps<Values extends FieldValues, Output> extends StackScreenProps {
  readonly form: UseFormReturn<Values, unknown, Output>;
  /** Saves the validated output and calls `leaveScreen`. A rejection is shown on the form. */
  readonly onSubmit: (output: Output, leaveScreen: LeaveScreen) => unknown;
  /** The default is "Save". */
  readonly submitLabel?: string;
  readonly errorFields?: ErrorFields<Values>;
  readonly isSubmitDisabled?: boolean;
  /** The default is true. */
  readonly requiresConnection?: boolean;
}

/** An editor with a fixed submit button, below `footer`, that asks before discarding changes. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  errorFields,
  isSubmitDisabled,
  requiresConnection = true,
  footer,
  ...screenProps
}: FormScreenProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);
  const { submit, isSubmitting, error } = useSubmit(
    form,
    (output) => onSubmit(output, leaveScreen),
    errorFields
  );

  return (
    <StackScreen
      {...screenProps}
      footer={
        <>
          <ErrorNotice error={error} />
          {footer}
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={submit}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            requiresConnection={requiresConnection}
          />
        </>
      }
    />
  );
}
