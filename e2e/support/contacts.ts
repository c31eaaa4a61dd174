import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/api/createApiClient';

export function createContact(api: ApiClient, name: string, taxId = '10000000146') {
  return api.post('/contacts', { body: { id: randomUUID(), name, tax_id: taxId } });
}
