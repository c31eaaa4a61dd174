import { playHaptic } from '@/feedback';

import type { SelectionProps } from '../controls/option';
import { RowGroup } from '../layout/Card';
import { OptionRow } from '../rows/Row';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that selects one option and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetProps & SelectionProps<Value>) {
  function selectValue(newValue: Value) {
    playHaptic('selection');
    sheetProps.onClose();
    onChange(newValue);
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
