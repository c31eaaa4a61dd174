import type { DayRates, Document, DocumentListItem } from '@/api';

import { mockApi } from './mockApi';
import { mainBranch } from './profiles';
import { buildContact, buildProduct } from './records';

export function buildDayRates(overrides: Partial<DayRates> = {}): DayRates {
  return {
    vat_rate: '0.2',
    scrap_withholding_rate: '0.02',
    goods_withholding_rate: '0.05',
    reference_rates: [{ metal: 'gold', rate: '2100' }],
    recent_trades: [
      { side: 'sale', metal: 'gold', product_id: 'product-1', pure_rate: '2100' },
      { side: 'purchase', metal: 'gold', product_id: 'product-1', pure_rate: '2000' },
    ],
    ...overrides,
  };
}

const issuedState = {
  id: 'document-1',
  version: 1,
  doc_type: 'invoice',
  status: 'issued',
  send_state: 'accepted',
  branch_id: mainBranch.id,
  series_kind: 'e_archive',
  number: 'KPC2027000000001',
  edited_at: '2027-01-08T09:00:00Z',
} as const;

/** Returns an issued e-Archive invoice for 12 g at 2,000. */
export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    ...issuedState,
    contact_id: 'contact-1',
    party: { name: 'Ayşe Yıldırım', tax_id: '10000000146' },
    payment_method: 'card',
    lines: [
      {
        product_id: 'product-1',
        product_name: '22 ayar bilezik',
        metal: 'gold',
        tax_treatment: 'special_base',
        grams: '12',
        purity: '0.916',
        pure_rate: '2100',
        unit_price: '2000',
        gram_mode: 'price',
        amount: '24000',
        reference_rate: '2100',
        vat_rate: '0.2',
        withholding_rate: '0',
      },
    ],
    totals: {
      pure_grams: '10.992',
      amount: '24000',
      metal_value: '23083.2',
      tax_base: '764',
      vat_amount: '152.8',
      withholding_amount: '0',
      payable_amount: '24000',
    },
    is_editable: false,
    is_cancellable: true,
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<Document> = {}): Document {
  return buildDocument({
    status: 'draft',
    send_state: 'unsent',
    series_kind: undefined,
    number: undefined,
    is_editable: true,
    is_cancellable: false,
    ...overrides,
  });
}

export function buildDocumentItem(overrides: Partial<DocumentListItem> = {}): DocumentListItem {
  return { ...issuedState, party_name: 'Ayşe Yıldırım', total_amount: '24000', ...overrides };
}

/** Mocks what an editor loads: one checked contact, the products and the day's rates. */
export function mockEditorData({
  rates = buildDayRates(),
  products = [buildProduct()],
} = {}): void {
  const contact = buildContact({ einvoice_registered: false, checked_at: '2027-01-08T09:00:00Z' });
  mockApi('get', '/rates', rates);
  mockApi('get', '/products', { items: products });
  mockApi('get', '/series', { items: [] });
  mockApi('get', '/contacts', { items: [contact], next_cursor: null });
  mockApi('get', '/contacts/{id}', contact);
}
