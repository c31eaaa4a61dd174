import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Chip, OptionSheet, useDisclosure, type Option } from '@/components';
import { useTranslation } from '@/i18n';

interface FilterChipProps<Value extends string> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  /** Undefined selects all. */
  readonly value: Value | undefined;
  readonly onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? t('common.all')}`}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet<Value | ''>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={[{ value: '', label: t('common.all') }, ...options]}
        value={value ?? ''}
        onChange={(newValue) => onChange(newValue === '' ? undefined : newValue)}
      />
    </>
  );
}
