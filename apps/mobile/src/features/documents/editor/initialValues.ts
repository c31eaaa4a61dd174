import type { DayRates, Document, DocumentLine, DocumentType, Product } from '@/api';

import { getTradeSide } from '../documentTypes';
import { findPureRate, findRecentProduct } from '../rates';
import type { DocumentValues } from './documentSchema';
import type { LineValues } from './lineSchema';
import {
  applyProduct,
  applyRate,
  emptyLine,
  formatInput,
  formatPurityInput,
  formatQuantityInput,
} from './lineValues';
import { buildShipmentValues } from './shipmentSchema';

export interface Catalogue {
  readonly products: readonly Product[];
  readonly rates: DayRates;
}

interface NewDocumentSource {
  readonly docType: DocumentType;
  readonly branchId: string;
  readonly contactId: string;
  /** The amount of the bank movement that the document is made from. */
  readonly movementAmount: string | undefined;
}

export function buildNewValues(source: NewDocumentSource, catalogue: Catalogue): DocumentValues {
  const { docType, movementAmount } = source;
  return {
    branch_id: source.branchId,
    contact_id: source.contactId,
    invoice_type: 'auto',
    withholding_kind: 'none',
    series_id: '',
    payment_method: movementAmount === undefined ? '' : 'transfer',
    shipment: buildShipmentValues(undefined),
    note: '',
    lines: [
      movementAmount === undefined
        ? emptyLine
        : buildMovementLine(docType, movementAmount, catalogue),
    ],
  };
}

function buildMovementLine(
  docType: DocumentType,
  amount: string,
  { products, rates }: Catalogue
): LineValues {
  const line: LineValues = { ...emptyLine, gram_mode: 'rate', fixed_amount: amount };
  const side = getTradeSide(docType);
  const product = findRecentProduct(rates, side, products);
  return product ? applyProduct(line, product, findPureRate(rates, side, product.metal)) : line;
}

export function buildDraftValues(draft: Document, { products }: Catalogue): DocumentValues {
  return {
    branch_id: draft.branch_id,
    contact_id: draft.contact_id,
    invoice_type: draft.invoice_type ?? 'auto',
    withholding_kind: draft.withholding_kind ?? 'none',
    series_id: draft.series_id ?? '',
    payment_method: draft.payment_method ?? '',
    shipment: buildShipmentValues(draft.shipment),
    note: draft.note ?? '',
    lines: draft.lines.map((line) =>
      buildDraftLine(line, products, draft.bank_movement_id !== undefined)
    ),
  };
}

function buildDraftLine(
  line: DocumentLine,
  products: readonly Product[],
  isFromMovement: boolean
): LineValues {
  const unit = line.piece_count === undefined ? 'gram' : 'piece';
  const values: LineValues = {
    product_id: line.product_id,
    product: products.find(({ id }) => id === line.product_id) ?? null,
    unit,
    quantity: formatQuantityInput(line.piece_count ?? line.grams, unit),
    purity: formatPurityInput(line.purity),
    pure_rate: formatInput(line.pure_rate),
    unit_price: formatInput(line.unit_price),
    gram_mode: line.gram_mode,
    fixed_amount: isFromMovement && line.gram_mode === 'rate' ? line.amount : '',
    is_price_typed: false,
  };
  return { ...values, is_price_typed: applyRate(values).unit_price !== values.unit_price };
}
