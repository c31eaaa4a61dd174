import { useQuery } from '@tanstack/react-query';

import { api } from '@/api';
import { useIsManager } from '@/session';

/** Has no data for staff, who may not read the connection. */
export function useIntegratorConnection() {
  return useQuery({
    queryKey: ['integrations', 'einvoice'],
    queryFn: ({ signal }) => api.get('/integrations/einvoice', { signal }),
    enabled: useIsManager(),
  });
}
