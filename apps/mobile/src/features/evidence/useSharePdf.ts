import { useMutation } from '@tanstack/react-query';

import { api } from '@/api';
import { useAdapters } from '@/device/adapters';

// The file names are in Turkish, like the files.
const pdfs = {
  evidence: { path: '/verifications/{id}/evidence', baseName: 'kimlik-tespiti' },
  personalData: { path: '/verifications/{id}/personal-data', baseName: 'kisisel-veriler' },
} as const;

export type PdfKind = keyof typeof pdfs;

/** Downloads one of a record's PDFs and opens the share sheet. */
export function useSharePdf(kind: PdfKind, id: string) {
  const { sharing } = useAdapters();
  const { path, baseName } = pdfs[kind];
  return useMutation({
    mutationFn: async () => {
      const bytes = await api.download(path, { path: { id } });
      await sharing.shareFile({
        name: `${baseName}-${id.slice(0, 8)}.pdf`,
        mimeType: 'application/pdf',
        bytes,
      });
    },
  });
}
