import type { CaptureProblem, DocumentReader, DocumentSide, QualityProblem } from '@miyar/id-ocr';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { useAdapters } from '@/device/adapters';
import type { CardCameraHandle } from '@/device/camera';
import { playHaptic, requestConfirmation, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import type { SideCapture } from './scan';

const CAPTURE_INTERVAL_MS = 250;
/** A single still can fail while the camera focuses or the app is in the background. */
const MAX_CONSECUTIVE_FAILURES = 8;

interface CaptureOptions {
  readonly cameraRef: RefObject<CardCameraHandle | null>;
  /** Capturing runs while this is defined. */
  readonly reader: DocumentReader | undefined;
  readonly side: DocumentSide;
  readonly onCapture: (capture: SideCapture) => void;
  readonly onFailure: () => void;
}

/**
 * Reads one still after another and accepts the first complete reading. After the shutter is
 * pressed, the next still is accepted even if some of its fields are unreadable.
 */
export function useAutomaticCapture({
  cameraRef,
  reader,
  side,
  onCapture,
  onFailure,
}: CaptureOptions) {
  const { t } = useTranslation();
  const { decodePhoto } = useAdapters();
  const [problem, setProblem] = useState<CaptureProblem>();
  const [shutter, setShutter] = useState<'idle' | 'pressed' | 'reading'>('idle');
  const [attemptCount, setAttemptCount] = useState(0);
  const failureCountRef = useRef(0);

  function confirmImperfectPhoto(qualityProblem: QualityProblem): Promise<boolean> {
    return requestConfirmation({
      title: t('cardScan.retake.title'),
      message: t(`cardScan.problems.${qualityProblem}`),
      confirmLabel: t('cardScan.retake.useAnyway'),
      cancelLabel: t('cardScan.retake.action'),
      kind: 'warning',
    });
  }

  const readStill = useEffectEvent(async (signal: AbortSignal) => {
    if (!reader || !cameraRef.current) return;
    const isManual = shutter === 'pressed';
    const { uri, deleteFile } = await cameraRef.current.takePhoto();
    if (isManual) setShutter('reading');
    const { image, jpeg } = await decodePhoto(uri).finally(deleteFile);
    const result = await reader.readSide(image, side);
    failureCountRef.current = 0;
    if (signal.aborted) return;

    if (result.status === 'rejected') {
      setProblem(result.problem);
      if (isManual) showToast(t(`cardScan.problems.${result.problem}`), 'warning');
      return;
    }
    const { reading } = result;
    const { isComplete, qualityProblem } = reading;
    const isAccepted =
      isComplete ||
      (isManual && (!qualityProblem || (await confirmImperfectPhoto(qualityProblem))));
    setProblem(isAccepted ? undefined : qualityProblem);
    if (isAccepted) {
      setShutter('idle');
      playHaptic('success');
      onCapture({ reading, jpeg, width: image.width, height: image.height });
    }
  });

  const countFailure = useEffectEvent(() => {
    failureCountRef.current += 1;
    if (failureCountRef.current >= MAX_CONSECUTIVE_FAILURES) onFailure();
  });

  useEffect(() => {
    if (!reader) return undefined;
    const controller = new AbortController();
    async function runAttempt() {
      await readStill(controller.signal).catch(() => countFailure());
      setShutter((state) => (state === 'reading' ? 'idle' : state));
      setAttemptCount(attemptCount + 1);
    }
    const timer = setTimeout(() => void runAttempt(), CAPTURE_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [reader, attemptCount]);

  return { problem, shutter, pressShutter: () => setShutter('pressed') };
}
