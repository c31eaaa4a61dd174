import { createContext, use, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useAdapters } from '@/device/adapters';
import { fontFamilies, textVariants, useColors, useScheme } from '@/theme';

import { MAX_FONT_SCALE } from '../content/Text';
import { useIosNumberPadProps } from './useIosNumberPadProps';

export const IsInSheetContext = createContext(false);

export interface BareInputProps extends Omit<TextInputProps, 'className'> {
  readonly ref?: Ref<TextInput>;
  readonly isMonospaced?: boolean;
}

/** A themed text input without a box. Inside a sheet it keeps the sheet above the keyboard. */
export function BareInput({ isMonospaced = false, style, ...inputProps }: BareInputProps) {
  const { SheetTextInput } = useAdapters();
  const colors = useColors();
  const scheme = useScheme();
  const numberPadProps = useIosNumberPadProps(inputProps);
  const Component = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Component
      autoCorrect={false}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textTertiary}
      {...inputProps}
      {...numberPadProps}
      style={[
        {
          flex: 1,
          alignSelf: 'stretch',
          minWidth: 0,
          paddingHorizontal: 0,
          paddingVertical: 0,
          color: colors.textPrimary,
          fontFamily: fontFamilies[isMonospaced ? 'mono' : 'sans'].regular,
          fontSize: textVariants.control.fontSize,
        },
        style,
      ]}
    />
  );
}
