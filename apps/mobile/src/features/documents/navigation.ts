import Big from 'big.js';
import { router } from 'expo-router';
import { create } from 'zustand';

import { subscribeToSessionEnd } from '@/session';

/** A bank movement that a document is made from. */
export interface MovementSource {
  readonly id: string;
  readonly branchId: string;
  /** Positive for incoming money. */
  readonly amount: string;
  readonly contactId?: string;
  readonly counterpartyName?: string;
  readonly counterpartyTaxId?: string;
}

/** Passes the selected movements to the bulk editor, since hundreds of them do not fit in a URL. */
export const useBulkSources = create<{ sources: readonly MovementSource[] }>(() => ({
  sources: [],
}));

subscribeToSessionEnd(() => useBulkSources.setState({ sources: [] }));

export function openDocument(id: string): void {
  router.navigate({ pathname: '/documents/[id]', params: { id } });
}

export function openDraft(id: string): void {
  router.navigate({ pathname: '/documents/[id]/edit', params: { id } });
}

/** Opens an invoice for incoming money or a voucher for outgoing money, on its preview if nothing is missing. */
export function startFromMovement(source: MovementSource): void {
  const amount = Big(source.amount);
  router.navigate({
    pathname: '/documents/new',
    params: {
      doc_type: amount.gt(0) ? 'invoice' : 'expense_voucher',
      bank_movement_id: source.id,
      branch_id: source.branchId,
      amount: amount.abs().toFixed(),
      contact_id: source.contactId ?? '',
      party_name: source.counterpartyName ?? '',
      party_tax_id: source.counterpartyTaxId ?? '',
    },
  });
}

/** Opens the bulk editor with one row per incoming movement, or with one empty row. */
export function startBulkInvoice(sources: readonly MovementSource[] = []): void {
  useBulkSources.setState({ sources });
  router.navigate('/bulk-invoices/new');
}
