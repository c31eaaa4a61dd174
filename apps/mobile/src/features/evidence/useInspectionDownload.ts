import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/device/adapters';
import type { DownloadedFile } from '@/device/sharing';
import { getBusinessDate } from '@/format';
import { useSession } from '@/session';

import type { InspectionFilters } from './queries';

// A ZIP without a comment ends with a 22-byte "end of central directory" record.
const END_RECORD_LENGTH = 22;
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

/** A proxy can end an aborted stream normally, so a successful transfer does not prove this. */
function isCompleteZip(file: DownloadedFile): boolean {
  const endRecord = file.readLastBytes(END_RECORD_LENGTH);
  return END_RECORD_SIGNATURE.every((byte, index) => endRecord[index] === byte);
}

/** Downloads an inspection export to a file. Unmounting cancels the transfer. */
export function useInspectionDownload() {
  const { apiUrl, sharing } = useAdapters();
  const { token } = useSession();
  const [byteCount, setByteCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const { mutate, reset, status, data } = useMutation({
    mutationFn: async (filters: InspectionFilters) => {
      controllerRef.current = new AbortController();
      setByteCount(0);
      const file = await sharing.downloadFile({
        name: `denetim-dosyasi-${getBusinessDate()}.zip`,
        mimeType: 'application/zip',
        url: axios.getUri({ baseURL: apiUrl, url: '/inspection-export/file', params: filters }),
        headers: { Authorization: `Bearer ${token}` },
        signal: controllerRef.current.signal,
        onProgress: setByteCount,
      });
      if (!isCompleteZip(file)) {
        file.delete();
        throw new Error(`Export of ${file.byteCount} bytes has no end of central directory record`);
      }
      return file;
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelDownload() {
    reset();
    controllerRef.current?.abort();
  }

  return { status, byteCount, file: data, startDownload: mutate, cancelDownload };
}
