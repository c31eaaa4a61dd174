import type { AccessValues } from '@miyar/id-chip';
import { z } from 'zod';

import { foldText, formatDate } from '@/format';
import { createMessage, dateSchema, requiredSchema, type SchemaForm } from '@/forms';

/** A letter, two digits, a letter and five digits. Other patterns may exist, so this only warns. */
const USUAL_DOCUMENT_NUMBER = /^[A-Z]\d{2}[A-Z]\d{5}$/;
const DOCUMENT_NUMBER = /^[A-Z0-9]{9}$/;
const NATIONAL_ID = /^\d{11}$/;

function normalizeDocumentNumber(text: string): string {
  return foldText(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

export function isUnusualDocumentNumber(text: string): boolean {
  const documentNumber = normalizeDocumentNumber(text);
  return DOCUMENT_NUMBER.test(documentNumber) && !USUAL_DOCUMENT_NUMBER.test(documentNumber);
}

export const accessSchema = z.object({
  documentNumber: requiredSchema
    .overwrite(normalizeDocumentNumber)
    .refine((value) => !NATIONAL_ID.test(value), createMessage('chip.access.nationalIdEntered'))
    .refine((value) => DOCUMENT_NUMBER.test(value), createMessage('chip.access.wrongLength')),
  birthDate: dateSchema,
  expiryDate: dateSchema,
});

export type AccessFormState = SchemaForm<typeof accessSchema>;

export function formatAccessValues({ documentNumber, birthDate, expiryDate }: AccessValues) {
  return { documentNumber, birthDate: formatDate(birthDate), expiryDate: formatDate(expiryDate) };
}
