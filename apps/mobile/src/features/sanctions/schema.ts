import { z } from 'zod';

import type { SanctionsSearchKind, SanctionsTerms } from '@/api';
import { foldText } from '@/format';
import { allowEmpty, createMessage, createTextSchema } from '@/forms';
import type { TranslationKey } from '@/i18n';

const MAX_TERM_LENGTH = 200;
const MAX_NOTE_LENGTH = 1000;

function createTermSchema(minLength: number, errorKey: TranslationKey) {
  return createTextSchema(MAX_TERM_LENGTH).refine(
    (text) => foldText(text).replaceAll(' ', '').length >= minLength,
    createMessage(errorKey)
  );
}

const textSchema = createTermSchema(2, 'sanctions.search.textTooShort');
const numberSchema = allowEmpty(createTermSchema(3, 'sanctions.search.numberTooShort'));
const countrySchema = allowEmpty(z.string());
const nameRequiredMessage = createMessage('sanctions.search.nameRequired');

/** Text typed under another segment stays in the form, but is neither validated nor sent. */
const unusedSchema = z.string().transform(() => undefined);
const unusedTermsSchema = z.object({
  name: unusedSchema,
  id_number: unusedSchema,
  trade_name: unusedSchema,
  registry_number: unusedSchema,
  address: unusedSchema,
  country: unusedSchema,
});

export const searchKinds: readonly SanctionsSearchKind[] = ['person', 'company', 'address'];

export const emptyTerms: Required<SanctionsTerms> = {
  name: '',
  id_number: '',
  trade_name: '',
  registry_number: '',
  address: '',
  country: '',
};

export const searchSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('person'),
    terms: unusedTermsSchema
      .extend({ name: allowEmpty(textSchema), id_number: numberSchema })
      .refine((terms) => terms.name ?? terms.id_number, { path: ['name'], ...nameRequiredMessage }),
  }),
  z.object({
    kind: z.literal('company'),
    terms: unusedTermsSchema
      .extend({
        trade_name: allowEmpty(textSchema),
        registry_number: numberSchema,
        country: countrySchema,
      })
      .refine((terms) => terms.trade_name ?? terms.registry_number, {
        path: ['trade_name'],
        ...nameRequiredMessage,
      }),
  }),
  z.object({
    kind: z.literal('address'),
    terms: unusedTermsSchema.extend({ address: textSchema, country: countrySchema }),
  }),
]);

export const outcomes = ['dismissed', 'confirmed'] as const;

export const decisionSchema = z.object({
  outcome: z.string().pipe(z.enum(outcomes, createMessage('sanctions.review.outcomeRequired'))),
  note: createTextSchema(MAX_NOTE_LENGTH),
});
