import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Chip } from '../controls/Chip';
import type { Option } from '../controls/option';
import { OptionSheet } from '../overlays/OptionSheet';
import { useDisclosure } from '../overlays/useDisclosure';

interface SelectChipProps<Value extends string> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value | undefined) => void;
}

/** Opens its options while it has no value, and clears the value otherwise. */
export function SelectChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      {selectedLabel === undefined ? (
        <Chip
          label={label}
          accessibilityLabel={`${label}: ${t('common.all')}`}
          trailingIcon={ChevronDown}
          onPress={sheet.open}
        />
      ) : (
        <View className="max-w-56">
          <Chip
            label={selectedLabel}
            accessibilityLabel={t('common.removeFilter', { name: selectedLabel })}
            trailingIcon={X}
            isSelected
            onPress={() => onChange(undefined)}
          />
        </View>
      )}
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
