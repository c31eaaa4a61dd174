import { z } from 'zod';

import type { SeriesKind } from '@/api';
import { getBusinessDate } from '@/format';
import {
  allowEmpty,
  createDecimalSchema,
  createMessage,
  requiredSchema,
  useSchemaForm,
  type SchemaForm,
} from '@/forms';

export const PREFIX_LENGTH = 3;
const SEQUENCE_LENGTH = 9;

export const invoiceKinds = ['e_archive', 'e_invoice'] as const satisfies SeriesKind[];
export const seriesKinds = [
  ...invoiceKinds,
  'expense_voucher',
  'e_expense',
  'dispatch',
] as const satisfies SeriesKind[];

/** The value of a `SeriesField` while "Other" is selected without a series. */
export const PENDING_CHOICE = 'pending';

/** Pairs with `SeriesField`. Outputs a series ID, or undefined for the branch's default. */
export const seriesChoiceSchema = allowEmpty(
  z.string().refine((value) => value !== PENDING_CHOICE, createMessage('series.choiceRequired'))
);

export const newSeriesSchema = z.object({
  kind: z.enum(seriesKinds),
  prefix: requiredSchema.regex(/^[A-Za-z0-9]{1,3}$/, createMessage('series.prefixError')),
  next_no: allowEmpty(createDecimalSchema({ max: '900000000', maxDecimals: 0 }).transform(Number)),
  default_for_branch_ids: z.array(z.string()),
});

export type NewSeriesForm = SchemaForm<typeof newSeriesSchema>;

export function useNewSeriesForm(): NewSeriesForm {
  return useSchemaForm(newSeriesSchema, {
    kind: 'e_archive',
    prefix: '',
    next_no: '',
    default_for_branch_ids: [],
  });
}

/** Builds the first number of a new series as the server will: `b` gives `B002027000000001`. */
export function buildFirstNumber(prefix: string, sequence = 1): string {
  const year = getBusinessDate().slice(0, 4);
  return (
    prefix.toUpperCase().padEnd(PREFIX_LENGTH, '0') +
    year +
    String(sequence).padStart(SEQUENCE_LENGTH, '0')
  );
}
