import type { SelectionProps } from '../controls/option';
import { OptionSheet } from '../overlays/OptionSheet';
import { useDisclosure } from '../overlays/useDisclosure';
import type { FieldFrameProps } from './FieldFrame';
import { SelectBox } from './SelectBox';

export interface SelectProps<Value extends string> extends FieldFrameProps, SelectionProps<Value> {
  readonly placeholder?: string;
  readonly isDisabled?: boolean;
}

/** A field whose options open in a sheet. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...boxProps
}: SelectProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectBox {...boxProps} text={selectedOption?.label} onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={boxProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
