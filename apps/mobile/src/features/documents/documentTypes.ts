import type { Contact, DocumentType, InvoiceType, SeriesKind, TradeSide } from '@/api';

export const documentTypes = [
  'invoice',
  'expense_voucher',
  'e_expense',
  'dispatch',
] as const satisfies DocumentType[];

export function getTradeSide(docType: DocumentType): TradeSide {
  return docType === 'expense_voucher' || docType === 'e_expense' ? 'purchase' : 'sale';
}

/** Returns the only invoice type that the law allows for `contact`, or undefined before the first check. */
export function getRequiredInvoiceKind(contact: Contact | undefined) {
  if (contact?.einvoice_registered === undefined) return undefined;
  return contact.einvoice_registered ? 'e_invoice' : 'e_archive';
}

export function resolveSeriesKind(
  docType: DocumentType,
  invoiceType: InvoiceType,
  contact: Contact | undefined
): SeriesKind | undefined {
  if (docType !== 'invoice') return docType;
  return invoiceType === 'auto' ? getRequiredInvoiceKind(contact) : invoiceType;
}
