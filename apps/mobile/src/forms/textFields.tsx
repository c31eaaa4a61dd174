import { useWatch, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from '@/components';
import {
  formatDateInput,
  formatDecimal,
  formatPhoneInput,
  maskDateInput,
  parseDecimal,
} from '@/format';
import { useTranslation } from '@/i18n';

import { useStringField, type FieldBinding } from './binding';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Omit<InputProps, 'value' | 'error' | 'ref'> {
  /** Rewrites the text on every change. */
  readonly maskText?: (text: string) => string;
  /** Rewrites the text when the field is left, to show how it was understood. */
  readonly formatText?: (text: string) => string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  maskText,
  formatText,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { value, error, setValue, markTouched, registerInput } = useStringField({ control, name });
  return (
    <Input
      {...inputProps}
      ref={registerInput}
      value={value}
      error={error}
      onChangeText={(text) => {
        const maskedText = maskText?.(text) ?? text;
        setValue(maskedText);
        onChangeText?.(maskedText);
      }}
      onBlur={(event) => {
        const formattedText = formatText?.(value) ?? value;
        if (formattedText !== value) setValue(formattedText);
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}

/** Pairs with `phoneSchema`. */
export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
) {
  const text: unknown = useWatch({ control: props.control, name: props.name });
  const hasOwnPrefix = /^\s*\(?[+0]/.test(String(text));
  return (
    <TextField
      autoComplete="off"
      inputMode="tel"
      isMonospaced
      maxLength={32}
      placeholder="5XX XXX XX XX"
      prefix={hasOwnPrefix ? undefined : '+90'}
      formatText={formatPhoneInput}
      {...props}
    />
  );
}

/** Pairs with `dateSchema`. */
export function DateField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      isMonospaced
      placeholder={t('common.datePlaceholder')}
      maskText={maskDateInput}
      formatText={formatDateInput}
      {...props}
    />
  );
}

interface DecimalFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  /** The default of 2 shows whether `2.000` was read as two or as two thousand. */
  readonly minDecimals?: number;
}

/** Pairs with `moneySchema`, `gramsSchema` or `createDecimalSchema`. */
export function DecimalField<Values extends FieldValues, Output>({
  minDecimals = 2,
  ...fieldProps
}: DecimalFieldProps<Values, Output>) {
  const { language } = useTranslation();

  function formatText(text: string): string {
    const decimal = parseDecimal(text, language);
    return decimal === undefined ? text : formatDecimal(decimal, language, { minDecimals });
  }

  return (
    <TextField
      inputMode="decimal"
      isMonospaced
      maxLength={32}
      selectTextOnFocus
      formatText={formatText}
      {...fieldProps}
    />
  );
}
