import type { Contact, Product, Series } from '@/api';

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'contact-1',
    version: 1,
    name: 'Ayşe Yıldırım',
    tax_id: '10000000146',
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'product-1',
    version: 1,
    name: '22 ayar bilezik',
    unit: 'gram',
    metal: 'gold',
    purity: '0.916',
    tax_treatment: 'special_base',
    is_archived: false,
    stock: '100',
    ...overrides,
  };
}

export function buildSeries({ prefix = 'KPC', ...overrides }: Partial<Series> = {}): Series {
  return {
    id: `series-${prefix}`,
    version: 1,
    kind: 'e_archive',
    prefix,
    next_no: 1,
    next_number: `${prefix}2027000000001`,
    is_archived: false,
    default_for_branch_ids: [],
    ...overrides,
  };
}
