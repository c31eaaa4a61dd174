import { router } from 'expo-router';

import type { ContactIdentification } from '@/api';

/** Opens the contact's incomplete record at its first missing item, or else the wizard. */
export function startVerification(
  contactId: string,
  { kind, verification }: ContactIdentification,
  branchId?: string
): void {
  const item = verification?.missing[0];
  if (verification && item) {
    router.navigate({
      pathname: '/verifications/[id]/edit',
      params: { id: verification.id, item },
    });
    return;
  }
  // A person needs no link: their national ID matches the record.
  const linkedContactId = kind === 'person' ? undefined : contactId;
  router.navigate({
    pathname: '/verifications/new',
    params: { afterSave: 'back', branchId, linkedContactId },
  });
}
