import type { IdentityDocumentType, IdentityField, MissingItem } from '@/api';
import type { Translate } from '@/i18n';

import { isTurkishIdCard } from './rules';

/** Returns a field's label as the document prints it. */
export function getFieldLabel(
  field: IdentityField,
  documentType: IdentityDocumentType,
  t: Translate
): string {
  if (field === 'national_id' && !isTurkishIdCard(documentType)) return t('identity.foreignerId');
  if (field === 'doc_no' && documentType === 'passport') return t('identity.passportNumber');
  return t(`identity.fields.${field}`);
}

/** Formats as `Missing: phone, signature`. */
export function formatMissingItems(missing: readonly MissingItem[], t: Translate): string {
  if (missing.length === 0) return t('identity.nothingMissing');
  return t('identity.missing', {
    items: missing.map((item) => t(`identity.itemsInSentence.${item}`)).join(', '),
  });
}
