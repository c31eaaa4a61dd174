import { Platform, type TextInputProps } from 'react-native';

import { localizeTypedSeparator } from '@/format';
import { useTranslation } from '@/i18n';

const TRANSLATED_RETURN_KEYS = ['done', 'next', 'search', 'send'] as const;

/** Returns the props that make an iOS number pad follow the app's language. */
export function useIosNumberPadProps({
  inputMode,
  returnKeyType,
  value = '',
  onChangeText,
}: TextInputProps): TextInputProps {
  const { t, language } = useTranslation();
  if (Platform.OS !== 'ios') return {};

  const returnKey = TRANSLATED_RETURN_KEYS.find((key) => key === returnKeyType);
  return {
    // A number pad has no return key. React Native adds a button above it, labelled in English.
    inputAccessoryViewButtonLabel: returnKey && t(`common.${returnKey}`),
    // The decimal pad has only the separator of the phone's region, and `1.754` is 1754 in Turkish.
    onChangeText: (text) =>
      onChangeText?.(
        inputMode === 'decimal' ? localizeTypedSeparator(value, text, language) : text
      ),
  };
}
