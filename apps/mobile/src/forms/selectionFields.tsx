import type { FieldValues } from 'react-hook-form';

import { FieldFrame, Picker, SegmentedControl, Select, type SelectProps } from '@/components';

import { useStringField, type FieldBinding } from './binding';

type SelectionFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<SelectProps<string>, 'value' | 'onChange' | 'error'>;

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: SelectionFieldProps<Values, Output>) {
  const { value, error, setValue } = useStringField({ control, name });
  return <Select {...selectProps} value={value} error={error} onChange={setValue} />;
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...pickerProps
}: SelectionFieldProps<Values, Output>) {
  const { value, error, setValue } = useStringField({ control, name });
  return <Picker {...pickerProps} value={value} error={error} onChange={setValue} />;
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: Omit<SelectionFieldProps<Values, Output>, 'placeholder' | 'isDisabled'>) {
  const { value, error, setValue } = useStringField({ control, name });
  return (
    <FieldFrame {...frameProps} error={error}>
      <SegmentedControl
        className="min-h-[52px]"
        accessibilityLabel={frameProps.label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
