import { useQuery } from '@tanstack/react-query';

import { checkRegistration, useContact } from '@/features/contacts';

/**
 * Queries a contact and, if `needsRegistration`, checks a registration that was never checked. A
 * failed check is not shown, because issuing checks again and reports its own result.
 */
export function useCheckedContact(id: string, needsRegistration: boolean) {
  const query = useContact(id);
  useQuery({
    queryKey: ['einvoice-check', id],
    queryFn: () => checkRegistration(id),
    enabled: needsRegistration && query.isSuccess && query.data.einvoice_registered === undefined,
    retry: false,
  });
  return query;
}
