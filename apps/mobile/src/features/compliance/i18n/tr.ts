import type { en } from './en';

export const tr: typeof en = {
  states: { verified: 'Doğrulandı', incomplete: 'Kayıt eksik', unverified: 'Doğrulanmadı' },
  representative: 'Şirket yetkilisi',
  inOtherBranch: 'Kayıt başka bir şubede.',
  chooseRecord: 'Mevcut kayıtlardan seç',
  units: { money: '₺{{value}}', hours: '{{value}} saat', percent: '%{{value}}' },
  threshold: {
    title: 'Önce kimlik tespiti gerekli',
    message:
      'Müşterinin bağlantılı işlemleri toplam {{total}} tutuyor. Yasaya göre {{limit}} ve üzerinde eksiksiz kimlik tespiti zorunludur.',
    action: 'Şimdi doğrula',
  },
  cashLimit: {
    title: 'Nakit sınırı aşılıyor',
    message:
      'Bu müşteriyle bugünkü nakit toplamı {{total}} oluyor. {{limit}} üzerindeki ödemeler banka ya da kartla yapılmalıdır; yoksa iki tarafa da ceza kesilebilir.',
    action: 'Yine de kes',
    saveAction: 'Yine de kaydet',
  },
  owners: {
    title: 'Gerçek faydalanıcılar',
    add: 'Gerçek faydalanıcı ekle',
    definition: 'Payı %25’i aşan ortak; yoksa şirketi kontrol eden kişi.',
    share: 'Pay',
    removeTitle: '{{name}} kaldırılsın mı?',
  },
  settings: {
    title: 'Yasal sınırlar ve oranlar',
    explanation:
      'Mevzuat değişince yeni değeri başlangıç tarihiyle girin. Kesilmiş belgeler değişmez.',
    effectiveFrom: '{{date}} tarihinden itibaren',
    scheduled: 'İleri tarihli',
    newValue: 'Yeni değer',
    startDate: 'Başlangıç tarihi',
    pastDate: 'Bugünü ya da ileri bir tarihi girin.',
    removeTitle: 'Bu değer kaldırılsın mı?',
    removeMessage: 'Yerine önceki değer uygulanır.',
    names: {
      identification_threshold: 'Kimlik tespiti sınırı',
      linked_window_hours: 'Bağlantılı işlem süresi',
      cash_limit: 'Nakit sınırı',
      vat_rate: 'KDV oranı',
      scrap_withholding_rate: 'Hurda stopajı',
      goods_withholding_rate: 'Diğer mallarda stopaj',
    },
    descriptions: {
      identification_threshold:
        'MASAK yükümlüsü sektörlerde, bağlantılı işlemleri bu tutara ulaşan müşteri önce doğrulanmalıdır.',
      linked_window_hours:
        'Bir müşterinin bu kadar saat içindeki belgeleri, tüm şubeler dahil toplanır.',
      cash_limit: 'Bir müşteriyle aynı gün bu tutarı aşan nakit işlem için onay istenir.',
      vat_rate: 'Her fatura satırının vergiye tabi kısmına uygulanır.',
      scrap_withholding_rate: 'Vergiden muaf esnaftan hurda alırken kesilir.',
      goods_withholding_rate: 'Vergiden muaf esnaftan diğer malları alırken kesilir.',
    },
  },
  errors: {
    identification_required: 'Bu tutar için müşterinin eksiksiz kimlik tespiti gerekir.',
    customer_blocked: 'Bu müşteri için işlem yapılamıyor. Nedenini yönetici görebilir.',
    cash_limit_exceeded: 'Nakit sınırı aşılıyor; onay gerekir.',
    verification_link_mismatch: 'Bu kayıttaki ad, cariyle uyuşmuyor.',
    sector_locked:
      'Mühürlü kayıtlarınız MASAK kurallarına göre saklanmalı; yükümlü olmayan bir sektöre geçilemez.',
    contact_not_company: 'Gerçek faydalanıcı yalnızca şirketlere eklenir.',
  },
};
