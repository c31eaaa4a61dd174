import type { en } from './en';

export const tr: typeof en = {
  quickAction: 'KMTS',
  title: 'KMTS sorgulama',
  disclosure: {
    title: 'KMTS aydınlatma metni',
    introduction:
      'KMTS, Darphane’nin Kıymetli Maden Takip Sistemi’dir. İlk sorgudan önce bu metni işletmeniz adına bir kez onaylayın.',
    transfer: {
      title: 'Yalnızca etiket kodu gönderilir',
      text: 'Kod, Miyar sunucusu üzerinden sisteme iletilir. Fotoğraf ya da müşteri bilgisi gönderilmez.',
    },
    history: {
      title: 'Sonuçlar kaydedilir',
      text: 'Her sonuç, zamanı ve sorgulayan kullanıcıyla saklanır. Çalışma arkadaşlarınız sonuçları görebilir.',
    },
    assay: {
      title: 'Sonuç, ayar raporu değildir',
      text: 'Etiket için kayıtlı bilgiyi gösterir. Elinizdeki ürünün gerçek olduğunu kanıtlamaz.',
    },
    status: {
      title: 'Miyar resmî bir uygulama değildir',
      text: 'Miyar ticari bir üründür. Farklılık hâlinde resmî kayıt geçerlidir.',
    },
    accept: 'Okudum, kabul ediyorum',
  },
  start: {
    title: 'Gram altın etiketini sorgulayın',
    message: 'Kayıtlı ağırlığı, saflığı ve rafineriyi görmek için kartın karekodunu okutun.',
  },
  scan: 'Etiketi okut',
  scanAnother: 'Başka etiket okut',
  scanInstruction: 'Etiketin karekodunu çerçevenin içinde tutun.',
  typeCode: 'Kodu yaz',
  code: 'Etiket kodu',
  codeHint: 'Etikette yazdığı gibi girin.',
  lookUp: 'Sorgula',
  product: 'Ürün',
  purity: 'Saflık',
  weight: 'Ağırlık',
  refinery: 'Rafineri',
  activation: 'Aktivasyon',
  queriedAt: 'Sorgu zamanı',
  active: 'Aktif',
  inactive: 'Aktif değil',
  compareAdvice: 'Ağırlık ve saflığı ürünün üzerindekiyle karşılaştırın.',
  inactiveAdvice: 'Bu etiket aktive edilmemiş. Almadan önce rafineriye danışın.',
  notFoundAdvice: 'Sistemde bu kodla kayıtlı etiket yok. Kodu kontrol edip yeniden deneyin.',
  notChecked: 'Etiket sorgulanamadı',
  officialSite: { title: 'Resmî siteyi aç', hint: 'Kodu kopyalar ve kmts.gov.tr’yi açar' },
  history: {
    title: 'Sorgu geçmişi',
    result: 'Kayıtlı sonuç',
    emptyTitle: 'Henüz sorgu yok',
    emptyMessage: 'İşletmenizin sorguladığı etiketler burada listelenir.',
    emptyAction: 'Etiket sorgula',
  },
  errors: {
    kmts_consent_required: 'Önce KMTS aydınlatma metnini onaylayın.',
    kmts_label_not_found: 'Etiket bulunamadı',
    kmts_unavailable: 'KMTS’ye şu anda ulaşılamıyor. Bu, etiketin geçersiz olduğu anlamına gelmez.',
  },
};
