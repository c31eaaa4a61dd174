import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError, queryClient, type ApiErrorCode } from '@/api';
import { playHaptic } from '@/feedback';
import { getTranslator } from '@/i18n';

/** Names the field that shows an error code, as in `{ account_not_found: 'phone' }`. */
export type ErrorFields<Values extends FieldValues> = Partial<
  Record<ApiErrorCode, FieldPath<Values>>
>;

/** Shows a server error under the fields that it names. Returns false if the form has none of them. */
function applyFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  errorFields: ErrorFields<Values> = {}
): boolean {
  if (!(error instanceof ApiError)) return false;
  const { t, translateError } = getTranslator();

  const codeField = errorFields[error.code];
  if (codeField) {
    form.setError(codeField, { message: translateError(error) }, { shouldFocus: true });
    return true;
  }

  const fieldErrors = error.fieldErrors
    .map(({ field, code }) => ({ name: field as FieldPath<Values>, code }))
    .filter(({ name }) => typeof form.getValues(name) === 'string');
  fieldErrors.forEach(({ name, code }, index) => {
    form.setError(name, { message: t(`common.validation.${code}`) }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}

/**
 * Validates `form` and passes its output to `onSubmit`. A server error that names a field appears
 * under that field; any other is returned as `error`.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (output: Output) => unknown,
  errorFields?: ErrorFields<Values>
) {
  const mutationKey = ['form', useId()];
  const { mutate, isPending, error } = useMutation({
    mutationKey,
    mutationFn: () =>
      form
        .handleSubmit(
          (output) => onSubmit(output),
          () => playHaptic('error')
        )()
        .catch((submitError: unknown) => {
          playHaptic('error');
          if (!applyFieldErrors(form, submitError, errorFields)) throw submitError;
        }),
  });

  function submit() {
    // `isPending` changes only with the next render, which a double tap can precede.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate();
  }

  return { submit, isSubmitting: isPending, error };
}
