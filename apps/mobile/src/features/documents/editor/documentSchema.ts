import { z } from 'zod';

import type {
  DocumentFields,
  DocumentLineFields,
  DocumentType,
  InvoiceType,
  WithholdingKind,
} from '@/api';
import { paymentMethodSchema } from '@/features/contacts';
import { seriesChoiceSchema } from '@/features/series';
import { allowEmpty, createTextSchema, requiredSchema, type SchemaForm } from '@/forms';

import { createLineSchema, requireIf, type ValidLine } from './lineSchema';
import { shipmentSchema } from './shipmentSchema';

export const MAX_LINE_COUNT = 100;

export const invoiceTypes = ['auto', 'e_invoice', 'e_archive'] as const satisfies InvoiceType[];
export const withholdingKinds = ['none', 'scrap', 'goods'] as const satisfies WithholdingKind[];

export function createDocumentSchema(docType: DocumentType) {
  const isDispatch = docType === 'dispatch';
  return z.object({
    branch_id: requiredSchema,
    contact_id: requiredSchema,
    invoice_type: z.enum(invoiceTypes),
    withholding_kind: z.enum(withholdingKinds),
    series_id: seriesChoiceSchema,
    payment_method: requireIf(!isDispatch, paymentMethodSchema),
    shipment: requireIf(isDispatch, shipmentSchema),
    note: allowEmpty(createTextSchema(500)),
    lines: z.array(createLineSchema(!isDispatch)),
  });
}

type DocumentSchema = ReturnType<typeof createDocumentSchema>;
export type DocumentForm = SchemaForm<DocumentSchema>;
export type DocumentValues = z.input<DocumentSchema>;
export type ValidDocument = z.output<DocumentSchema>;

function buildLineFields(line: ValidLine): DocumentLineFields {
  const { product_id, purity, pure_rate, unit_price, gram_mode } = line;
  const quantity =
    line.unit === 'gram' ? { grams: line.quantity } : { piece_count: Number(line.quantity) };
  return { product_id, ...quantity, purity, pure_rate, unit_price, gram_mode };
}

export function buildFields(content: ValidDocument): DocumentFields {
  return { ...content, lines: content.lines.map(buildLineFields) };
}
