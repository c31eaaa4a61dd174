import Big from 'big.js';
import { z } from 'zod';

import {
  formatDecimal,
  isValidNationalId,
  isValidTaxNumber,
  parseDate,
  parseDecimal,
  parsePhone,
} from '@/format';
import { getTranslator, type TranslationKey } from '@/i18n';

/** Creates zod's `error` parameter. The message is translated when validation fails. */
export function createMessage(key: TranslationKey, values?: Record<string, unknown>) {
  return { error: () => getTranslator().t(key, values) };
}

// Replaces zod's built-in English messages.
z.config({
  customError: ({ input }) =>
    getTranslator().t(
      input === undefined || input === null || input === ''
        ? 'common.validation.required'
        : 'common.validation.invalid'
    ),
});

/** Any non-empty value, such as the ID that a select field holds. */
export const requiredSchema = z.string().trim().min(1, createMessage('common.validation.required'));

/** Required, trimmed text. */
export function createTextSchema(maxLength: number) {
  return requiredSchema.max(
    maxLength,
    createMessage('common.validation.maxLength', { max: maxLength })
  );
}

/** Makes a field optional: blank text becomes undefined. */
export function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : text))
    .pipe(schema.optional());
}

/** Required text that `parseText` converts. An undefined result fails with `errorKey`. */
export function createParsedSchema(
  parseText: (text: string) => string | undefined,
  errorKey: TranslationKey
) {
  return requiredSchema
    .transform((text) => parseText(text))
    .pipe(z.string(createMessage(errorKey)));
}

/** Outputs E.164. */
export const phoneSchema = createParsedSchema(parsePhone, 'common.validation.phone');

/** Outputs `YYYY-MM-DD`. */
export const dateSchema = createParsedSchema(parseDate, 'common.validation.date');

export const emailSchema = createTextSchema(254).pipe(
  z.email(createMessage('common.validation.email'))
);

const identifierSchema = requiredSchema.overwrite((text) => text.replace(/\s/g, ''));

export const nationalIdSchema = identifierSchema
  .regex(/^[1-9]\d{10}$/, createMessage('common.validation.nationalIdLength'))
  .refine(isValidNationalId, createMessage('common.validation.checksum'));

/** A company's tax number or a person's national ID. */
export const taxIdSchema = identifierSchema
  .regex(/^\d{10,11}$/, createMessage('common.validation.taxIdLength'))
  .refine(
    (text) => isValidTaxNumber(text) || isValidNationalId(text),
    createMessage('common.validation.checksum')
  );

interface DecimalLimits {
  readonly max: string;
  readonly maxDecimals: number;
  readonly isZeroAllowed?: boolean;
}

/** A positive number in either language's notation. Outputs the API's notation, as in `1234.56`. */
export function createDecimalSchema(limits: DecimalLimits) {
  return createParsedSchema(
    (text) => parseDecimal(text, getTranslator().language),
    'common.validation.number'
  ).pipe(
    z.string().superRefine((decimal, context) => {
      const message = findLimitViolation(Big(decimal), limits);
      if (message !== undefined) context.addIssue({ code: 'custom', message });
    })
  );
}

function findLimitViolation(
  value: Big,
  { max, maxDecimals, isZeroAllowed = false }: DecimalLimits
): string | undefined {
  const { t, language } = getTranslator();
  if (isZeroAllowed && value.lt(0)) return t('common.validation.notNegative');
  if (!isZeroAllowed && value.lte(0)) return t('common.validation.positive');
  if (value.gt(max)) return t('common.validation.maxValue', { max: formatDecimal(max, language) });
  if (value.round(maxDecimals).eq(value)) return undefined;
  return maxDecimals === 0
    ? t('common.validation.integer')
    : t('common.validation.maxDecimals', { max: maxDecimals });
}

export const moneySchema = createDecimalSchema({ max: '10000000000', maxDecimals: 2 });

export const gramsSchema = createDecimalSchema({ max: '1000000', maxDecimals: 3 });
