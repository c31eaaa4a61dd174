import { base64 } from '@scure/base';
import { useState } from 'react';
import { View } from 'react-native';

import type { Language } from '@/api';
import { Text, TextButton } from '@/components';
import { useAdapters } from '@/device/adapters';
import { toUpperCase } from '@/format';
import { getTranslator } from '@/i18n';
import { useColors } from '@/theme';

interface SignatureBoxProps {
  readonly language: Language;
  readonly hasError: boolean;
  /** Receives the PNG after each stroke, and undefined when the box is cleared. */
  readonly onChange: (png: Uint8Array | undefined) => void;
  /** Lets the screen stop scrolling while a finger is in the box. */
  readonly onTouchChange: (isTouched: boolean) => void;
}

export function SignatureBox({ language, hasError, onChange, onTouchChange }: SignatureBoxProps) {
  const { t } = getTranslator(language);
  const { SignaturePad } = useAdapters();
  const colors = useColors();
  const [clearCount, setClearCount] = useState(0);

  function clearSignature() {
    setClearCount(clearCount + 1);
    onChange(undefined);
  }

  return (
    <View
      className={`overflow-hidden rounded-control border border-dashed ${hasError ? 'border-error' : 'border-accent'}`}>
      <View className="flex-row items-center justify-between px-3">
        <Text variant="label" color={hasError ? 'error' : 'textTertiary'} isMonospaced>
          {toUpperCase(t('identity.items.signature'), language)}
        </Text>
        <TextButton label={t('common.clear')} onPress={clearSignature} />
      </View>
      <View
        aria-label={t('kycForm.signatureBox')}
        className="h-36"
        onTouchStart={() => onTouchChange(true)}
        onTouchEnd={() => onTouchChange(false)}
        onTouchCancel={() => onTouchChange(false)}>
        <SignaturePad
          key={clearCount}
          inkColor={colors.textPrimary}
          onChange={(dataUrl) => onChange(base64.decode(dataUrl.slice(dataUrl.indexOf(',') + 1)))}
        />
      </View>
    </View>
  );
}
