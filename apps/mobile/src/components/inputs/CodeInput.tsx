import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '../content/Text';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, getInputBoxClassName, type FieldFrameProps } from './FieldFrame';

export const CODE_LENGTH = 6;

// iOS delivers no touches, and so offers no paste menu, to a view with an opacity under 0.01.
const invisibleInputStyle = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

/** Extracts the code from typed digits, `123 456` or a whole pasted message. */
function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps
  extends FieldFrameProps, Pick<BareInputProps, 'ref' | 'autoFocus' | 'readOnly'> {
  readonly value: string;
  readonly onChange: (code: string) => void;
  /** Called after `onChange` when the last digit is entered. */
  readonly onComplete?: (code: string) => void;
}

/** Six cells under one invisible input, so that pasting and SMS autofill enter the whole code. */
export function CodeInput({
  value,
  onChange,
  onComplete,
  ref,
  autoFocus,
  readOnly = false,
  ...frameProps
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !readOnly ? Math.min(value.length, CODE_LENGTH - 1) : undefined;
  const hasError = frameProps.error !== undefined;

  function changeText(text: string) {
    const code = extractCode(text);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <FieldFrame {...frameProps}>
      <View>
        <View aria-hidden className={`flex-row gap-2 ${readOnly ? 'opacity-50' : 'opacity-100'}`}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const isActive = index === activeIndex;
            return (
              <View
                key={index}
                className={`min-h-[58px] flex-1 items-center justify-center ${getInputBoxClassName(isActive, isActive && hasError)}`}>
                <Text variant="code" isMonospaced>
                  {value.charAt(index)}
                </Text>
              </View>
            );
          })}
        </View>
        <BareInput
          ref={ref}
          aria-label={frameProps.label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          autoFocus={autoFocus}
          caretHidden
          inputMode="numeric"
          readOnly={readOnly}
          style={invisibleInputStyle}
        />
      </View>
    </FieldFrame>
  );
}
