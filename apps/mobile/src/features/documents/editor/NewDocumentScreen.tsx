import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

import { documentTypes } from '../documentTypes';
import { CatalogueLoader } from './CatalogueLoader';
import { DocumentComposer } from './DocumentComposer';
import { buildNewValues } from './initialValues';

// A deep link can hold any text, so an invalid parameter counts as absent.
const paramsSchema = z.object({
  doc_type: z.enum(documentTypes).catch('invoice'),
  contact_id: z.string().catch(''),
  branch_id: z.string().optional().catch(undefined),
  bank_movement_id: z.string().optional().catch(undefined),
  amount: z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .optional()
    .catch(undefined),
  party_name: z.string().catch(''),
  party_tax_id: z.string().catch(''),
});

export function NewDocumentScreen() {
  const { t } = useTranslation();
  const params = paramsSchema.parse(useLocalSearchParams());
  const activeBranch = useActiveBranch();
  const { doc_type: docType, bank_movement_id: movementId, amount } = params;
  const source = {
    docType,
    branchId: params.branch_id ?? activeBranch.id,
    contactId: params.contact_id,
    movementAmount: amount,
  };
  const counterparty = { name: params.party_name, tax_id: params.party_tax_id };
  const title = t(`documents.types.${docType}.new`);

  return (
    <CatalogueLoader title={title}>
      {(catalogue) => (
        <DocumentComposer
          title={title}
          setup={{
            docType,
            rates: catalogue.rates,
            movement:
              movementId === undefined ? undefined : { id: movementId, amount, counterparty },
          }}
          initialValues={buildNewValues(source, catalogue)}
        />
      )}
    </CatalogueLoader>
  );
}
