import type { en } from './en';

export const tr: typeof en = {
  gallery: 'Galeriden',
  galleryUnsupported: 'Fotoğraftan karekod okumak için Google Play gerekir. Kamerayla okutun.',
  noCode: 'Bu görselde karekod bulunamadı.',
  severalCodes: 'Bu görselde birden fazla karekod var. Tek karekod kalacak şekilde kırpın.',
  denied: {
    title: 'Kamera izni kapalı',
    message: 'Okutmak için Ayarlar’dan kameraya izin verin ya da galeriden fotoğraf seçin.',
  },
};
