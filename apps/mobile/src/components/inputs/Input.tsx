import { useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text } from '../content/Text';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, getInputBoxClassName, type FieldFrameProps } from './FieldFrame';

export interface InputProps extends FieldFrameProps, BareInputProps {
  /** Fixed text before the value, such as `+90` or `₺`. */
  readonly prefix?: string;
  /** Fixed text after the value, such as `g`. */
  readonly suffix?: string;
  /** A control at the end of the box. */
  readonly trailing?: ReactNode;
}

const nextFieldProps: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const multilineStyle = { minHeight: 92, paddingVertical: 12, textAlignVertical: 'top' } as const;

/** A labelled text input. Its return key moves to the next field unless `returnKeyType` is set. */
export function Input({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  className,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, returnKeyType, isMonospaced, readOnly } = inputProps;
  const boxClassName = getInputBoxClassName(isFocused && !readOnly, error !== undefined);

  function renderAffix(text: string | undefined) {
    if (text === undefined) return null;
    return (
      <Text variant="control" weight="regular" color="textSecondary" isMonospaced={isMonospaced}>
        {text}
      </Text>
    );
  }

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
      className={className}>
      <View className={`min-h-[52px] flex-row items-center gap-2 px-3 ${boxClassName}`}>
        {renderAffix(prefix)}
        <BareInput
          aria-label={label}
          {...(!multiline && !returnKeyType && nextFieldProps)}
          {...inputProps}
          style={[multiline && multilineStyle, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {renderAffix(suffix)}
        {trailing}
      </View>
    </FieldFrame>
  );
}
