import { useAdapters } from '@/device/adapters';
import { showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

/** Returns a function that reads the one QR code of a chosen image and passes it to `onScan`. */
export function useGalleryScan(onScan: (payload: string) => void): () => Promise<void> {
  const { t } = useTranslation();
  const { qrScanner } = useAdapters();

  return async () => {
    const result = await qrScanner.scanGalleryImage();
    if (result === 'cancelled') return;
    if (result === 'unsupported') {
      showToast(t('qr.galleryUnsupported'), 'error');
      return;
    }
    const [payload] = result;
    if (payload === undefined) showToast(t('qr.noCode'), 'error');
    else if (new Set(result).size > 1) showToast(t('qr.severalCodes'), 'error');
    else onScan(payload);
  };
}
