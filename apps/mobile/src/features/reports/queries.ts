import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '@/api';
import { useAdapters } from '@/device/adapters';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** `month` is `YYYY-MM`. The key's root makes the totals follow every change to a document. */
export function useMonthlyReport(month: string) {
  return useQuery({
    queryKey: ['documents', 'monthly-report', month],
    queryFn: ({ signal }) => api.get('/monthly-reports/{month}', { path: { month }, signal }),
  });
}

export function useShareReport(month: string) {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const bytes = await api.download('/monthly-reports/{month}/file', { path: { month } });
      await sharing.shareFile({
        name: `belge-dokumu-${month}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        bytes,
      });
    },
  });
}
