import type { en } from './en';

export const tr: typeof en = {
  front: {
    title: 'Kartın ön yüzü',
    message: 'Kartı çerçeveye sığdırın. Pasaportta fotoğraflı sayfayı gösterin.',
  },
  back: { title: 'Kartın arka yüzü', message: 'Alttaki üç satır çerçevenin içinde kalsın.' },
  starting: 'Kamera açılıyor',
  holdStill: 'Sabit tutun, okunuyor',
  reading: 'Fotoğraf okunuyor',
  takePhoto: 'Fotoğraf çek',
  turnTorchOn: 'Feneri aç',
  turnTorchOff: 'Feneri kapat',
  typeInstead: 'Bilgileri yaz',
  fieldCrop: 'Bu alanın fotoğraftaki hâli',
  problems: {
    no_card: 'Çerçevede kart yok',
    wrong_side: 'Yanlış yüz. Kartı çevirin',
    illegible: 'Okunamıyor. Kartın üzerini açın',
    glare: 'Parlama var. Kartı biraz eğin',
    blur: 'Bulanık. Uzaklaşıp sabit tutun',
    darkness: 'Çok karanlık. Feneri açın',
  },
  differentCards: 'Bu yüzler farklı kartlara ait. Ön yüzden yeniden başlayın.',
  retake: {
    title: 'Bazı bilgiler okunamadı',
    action: 'Yeniden çek',
    useAnyway: 'Bu fotoğrafı kullan',
  },
  denied: {
    title: 'Kamera izni kapalı',
    message: 'Kimlik okutmak için Ayarlar’dan kameraya izin verin ya da bilgileri yazın.',
  },
  failed: {
    title: 'Kart okuyucu açılamadı',
    message: 'Kamerayı kullanan diğer uygulamaları kapatıp yeniden deneyin ya da bilgileri yazın.',
  },
};
