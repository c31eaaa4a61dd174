import type { LiveEventType } from '@/api';

/** The first segments of the query keys that each event makes stale. */
export const resourcesByEventType: Record<LiveEventType, readonly string[]> = {
  bank_account: ['bank-accounts', 'bank-movements'],
  contact: ['contacts', 'bank-movements'],
  document: ['documents', 'bulk-invoices', 'bank-movements'],
  heartbeat: [],
  product: ['products'],
  rates: ['rates', 'legal-settings'],
  rule: ['rules', 'bank-movements'],
  series: ['series'],
  sms_account: ['integrations'],
  stock_batch: ['products'],
  team: ['profile', 'users', 'devices', 'kyc-form'],
  verification: ['verifications', 'contacts'],
};
