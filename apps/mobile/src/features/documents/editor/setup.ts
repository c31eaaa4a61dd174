import type { Contact, DayRates, DocumentType } from '@/api';

/** What the editor and the preview need besides the form. */
export interface DocumentSetup {
  readonly docType: DocumentType;
  readonly rates: DayRates;
  readonly movement?: {
    readonly id: string;
    readonly amount?: string;
    readonly counterparty?: Pick<Contact, 'name' | 'tax_id'>;
  };
}
