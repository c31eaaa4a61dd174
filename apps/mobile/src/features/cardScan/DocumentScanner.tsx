import { hasBackSide, reconcileSides } from '@miyar/id-ocr';
import { useState } from 'react';

import { showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import type { DocumentScan, SideCapture } from './scan';
import { SideScanner } from './SideScanner';

interface DocumentScannerProps {
  /** Receives undefined when the user chose to type before any side was read. */
  readonly onComplete: (scan: DocumentScan | undefined) => void;
}

/** Photographs a document's front and, where it has fields there, its back. */
export function DocumentScanner({ onComplete }: DocumentScannerProps) {
  const { t } = useTranslation();
  const [frontCapture, setFrontCapture] = useState<SideCapture>();

  function completeScan(front: SideCapture, back?: SideCapture) {
    const result = reconcileSides(front.reading, back?.reading);
    if (result.status === 'reconciled') {
      onComplete({ document: result.document, captures: { front, back } });
    } else {
      showToast(t('cardScan.differentCards'), 'error');
      setFrontCapture(undefined);
    }
  }

  function acceptCapture(capture: SideCapture) {
    if (frontCapture) completeScan(frontCapture, capture);
    else if (hasBackSide(capture.reading.kind)) setFrontCapture(capture);
    else completeScan(capture);
  }

  return (
    <SideScanner
      side={frontCapture ? 'back' : 'front'}
      onCapture={acceptCapture}
      onTypeInstead={() => (frontCapture ? completeScan(frontCapture) : onComplete(undefined))}
    />
  );
}
