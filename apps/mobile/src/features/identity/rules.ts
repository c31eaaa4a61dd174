import type {
  IdentityDocumentType,
  MissingItem,
  VerificationFields,
  VerificationStatus,
} from '@/api';
import { getBusinessDate } from '@/format';

export const RECORD_ITEMS: readonly MissingItem[] = [
  'id',
  'phone',
  'signature',
  'address',
  'occupation',
];

const ITEMS_NEEDED_FOR_SEAL: readonly MissingItem[] = ['id', 'phone', 'signature'];

/** Evaluates the server's `missing` rule for a record that the server has not seen yet. */
export function listMissingItems(
  fields: Partial<VerificationFields>,
  isPhoneVerified: boolean
): MissingItem[] {
  const isPresent: Record<MissingItem, boolean> = {
    id: fields.identity !== undefined,
    phone: isPhoneVerified,
    signature: fields.form !== undefined,
    address: fields.address !== undefined,
    occupation: fields.occupation !== undefined,
  };
  return RECORD_ITEMS.filter((item) => !isPresent[item]);
}

export function deriveStatus(missing: readonly MissingItem[]): VerificationStatus {
  return missing.some((item) => ITEMS_NEEDED_FOR_SEAL.includes(item)) ? 'draft' : 'pending_seal';
}

/** A document is valid through its expiry date in Istanbul. */
export function isDocumentExpired(expiryDate: string | undefined, capturedAt: string): boolean {
  return expiryDate !== undefined && expiryDate < getBusinessDate(capturedAt);
}

export function isTurkishIdCard(documentType: IdentityDocumentType): boolean {
  return documentType === 'id_card' || documentType === 'legacy_id_card';
}
