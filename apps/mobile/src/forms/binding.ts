import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface FieldBinding<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
}

/** Subscribes to a field that holds a string. */
export function useStringField<Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const value: unknown = field.value;
  return {
    value: typeof value === 'string' ? value : '',
    error: fieldState.error?.message,
    setValue: (text: string) => field.onChange(text),
    markTouched: field.onBlur,
    registerInput: field.ref,
  };
}
