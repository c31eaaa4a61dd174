import { Picker as NativePicker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { fontFamilies, useColors } from '@/theme';

import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { useDisclosure } from '../overlays/useDisclosure';
import { FieldFrame } from './FieldFrame';
import type { SelectProps } from './Select';
import { SelectBox, SelectedValue } from './SelectBox';

/**
 * The platform's picker behind a themed field. On iOS it is a wheel in a sheet. Elsewhere it lies
 * invisibly over the field and opens its own list.
 */
export function Picker<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  isDisabled = false,
  ...frameProps
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const colors = useColors();
  const sheet = useDisclosure();
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);

  const picker = (
    <NativePicker<Value | ''>
      accessibilityLabel={frameProps.label}
      prompt={frameProps.label}
      enabled={!isDisabled}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={(newValue) => {
        if (newValue !== '') onChange(newValue);
      }}
      itemStyle={{ color: colors.textPrimary, fontFamily: fontFamilies.sans.regular }}
      style={!isWheel && [StyleSheet.absoluteFill, { opacity: 0 }]}>
      {!selectedOption && <NativePicker.Item value="" label={placeholder ?? t('common.select')} />}
      {options.map((option) => (
        <NativePicker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </NativePicker>
  );

  if (isWheel) {
    return (
      <>
        <SelectBox
          {...frameProps}
          text={selectedOption?.label}
          placeholder={placeholder}
          isDisabled={isDisabled}
          onPress={sheet.open}
        />
        <Sheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={frameProps.label}
          isContentDraggable={false}>
          {picker}
          <Button label={t('common.done')} onPress={sheet.close} />
        </Sheet>
      </>
    );
  }
  return (
    <FieldFrame {...frameProps}>
      <View className={isDisabled ? 'opacity-40' : 'opacity-100'}>
        <View aria-hidden>
          <SelectedValue
            text={selectedOption?.label}
            placeholder={placeholder}
            error={frameProps.error}
          />
        </View>
        {picker}
      </View>
    </FieldFrame>
  );
}
