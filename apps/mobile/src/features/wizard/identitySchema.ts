import type { DocumentKind, FieldName, IdentityDocument } from '@miyar/id-ocr';
import { z } from 'zod';

import type { Identity, IdentityDocumentType, IdentityField } from '@/api';
import { isForeigner } from '@/features/identity';
import { foldText, formatDate, getBusinessDate, toUpperCase } from '@/format';
import {
  allowEmpty,
  createMessage,
  createTextSchema,
  dateSchema,
  nationalIdSchema,
  requiredSchema,
  type SchemaForm,
} from '@/forms';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** The fields of each document, in the order of the confirmation form. */
export const DOCUMENT_FIELDS: Record<IdentityDocumentType, readonly IdentityField[]> = {
  id_card: ['national_id', 'last_name', 'first_name', 'birth_date', 'doc_no', 'doc_expiry'],
  legacy_id_card: ['national_id', 'last_name', 'first_name', 'birth_date', 'doc_no'],
  passport: [
    'last_name',
    'first_name',
    'birthplace',
    'birth_date',
    'nationality',
    'doc_no',
    'doc_expiry',
  ],
  residence_permit: [
    'national_id',
    'last_name',
    'first_name',
    'birthplace',
    'birth_date',
    'nationality',
    'doc_no',
    'doc_expiry',
  ],
};

export const OCR_FIELD_NAMES: Partial<Record<IdentityField, FieldName>> = {
  national_id: 'nationalId',
  last_name: 'surname',
  first_name: 'givenNames',
  birth_date: 'birthDate',
  doc_no: 'documentNumber',
  doc_expiry: 'expiryDate',
  nationality: 'nationality',
};

const DOCUMENT_TYPES_BY_KIND: Record<DocumentKind, IdentityDocumentType> = {
  id_card: 'id_card',
  legacy_id_card: 'legacy_id_card',
  passport: 'passport',
  foreign_card: 'residence_permit',
};

const nameSchema = createTextSchema(100).overwrite((text) =>
  text.normalize('NFC').replace(/\s+/g, ' ')
);

const commonFields = {
  first_name: nameSchema,
  last_name: nameSchema,
  birth_date: dateSchema.refine(
    (date) => date >= EARLIEST_BIRTH_DATE && date <= getBusinessDate(),
    createMessage('wizard.confirm.birthDateOutOfRange')
  ),
  doc_no: z
    .string()
    .overwrite((text) => foldText(text).replaceAll(' ', '').toUpperCase())
    .pipe(createTextSchema(20)),
};
const foreignFields = {
  ...commonFields,
  doc_expiry: dateSchema,
  nationality: requiredSchema,
  birthplace: nameSchema,
};

export const identitySchema = z
  .discriminatedUnion('document_type', [
    z.object({
      ...commonFields,
      document_type: z.literal('id_card'),
      national_id: nationalIdSchema,
      doc_expiry: dateSchema,
    }),
    z.object({
      ...commonFields,
      document_type: z.literal('legacy_id_card'),
      national_id: nationalIdSchema,
    }),
    z.object({ ...foreignFields, document_type: z.literal('passport') }),
    z.object({
      ...foreignFields,
      document_type: z.literal('residence_permit'),
      national_id: allowEmpty(nationalIdSchema),
    }),
  ])
  .transform(capitalizeNames);

export type IdentityFormState = SchemaForm<typeof identitySchema>;

/** Documents print names in capitals. */
function capitalizeNames(identity: Identity): Identity {
  const language = isForeigner(identity) ? 'en' : 'tr';
  return {
    ...identity,
    first_name: toUpperCase(identity.first_name, language),
    last_name: toUpperCase(identity.last_name, language),
  };
}

export function convertScannedDocument({ kind, fields }: IdentityDocument): Partial<Identity> {
  const values = Object.entries(OCR_FIELD_NAMES).map(
    ([name, ocrName]) => [name, fields[ocrName]] as const
  );
  return { ...Object.fromEntries(values), document_type: DOCUMENT_TYPES_BY_KIND[kind] };
}

export function formatFormValues(identity: Partial<Identity>) {
  return {
    document_type: identity.document_type ?? 'id_card',
    national_id: identity.national_id ?? '',
    first_name: identity.first_name ?? '',
    last_name: identity.last_name ?? '',
    birth_date: identity.birth_date ? formatDate(identity.birth_date) : '',
    doc_no: identity.doc_no ?? '',
    doc_expiry: identity.doc_expiry ? formatDate(identity.doc_expiry) : '',
    nationality: identity.nationality ?? '',
    birthplace: identity.birthplace ?? '',
  };
}

/** Lists the fields that differ from `source`, or that were already typed there. */
export function listTypedFields(source: Partial<Identity>, confirmed: Identity): IdentityField[] {
  return DOCUMENT_FIELDS[confirmed.document_type].filter(
    (name) => confirmed[name] !== source[name] || source.typed_fields?.includes(name)
  );
}
