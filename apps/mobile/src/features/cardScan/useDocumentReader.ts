import { createDocumentReader, type DocumentReader } from '@miyar/id-ocr';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/device/adapters';

/** Loads the OCR models while the camera opens, and frees them when it closes. */
export function useDocumentReader() {
  const { loadOnnxRuntime } = useAdapters();
  const [reader, setReader] = useState<DocumentReader>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const loading = loadOnnxRuntime()
      .then(createDocumentReader)
      .catch(() => {
        setHasFailed(true);
        return undefined;
      });
    void loading.then(setReader);
    return () => void loading.then((loadedReader) => loadedReader?.release());
  }, [loadOnnxRuntime]);

  return { reader, hasFailed };
}
