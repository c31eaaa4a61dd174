import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/device/adapters';

export function useIsNfcSupported(): boolean {
  const { nfc } = useAdapters();
  const query = useQuery({
    queryKey: ['nfc', 'is-supported'],
    queryFn: nfc.isSupported,
    networkMode: 'always',
  });
  return query.data ?? false;
}
