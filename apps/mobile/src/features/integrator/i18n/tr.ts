import type { en } from './en';

export const tr: typeof en = {
  title: 'e-Belge',
  provider: 'Mysoft',
  explanation:
    'Fatura, e-Gider pusulası ve irsaliyeler Gelir İdaresi’ne Mysoft hesabınız üzerinden iletilir.',
  connect: 'Mysoft’u bağla',
  notConnected: {
    message: 'Mysoft bağlanana kadar yalnızca taslak kaydedebilirsiniz.',
    action: 'Bağla',
  },
  company: 'Firma',
  connectedAt: 'Bağlantı tarihi',
  accessKey: 'Erişim anahtarı',
  instructions:
    'Mysoft portalında “Erişim Anahtarı” bölümünden bir anahtar oluşturup iki değerini buraya yapıştırın.',
  clientId: 'İstemci kimliği (Client ID)',
  clientSecret: 'Gizli anahtar (Client Secret)',
  connectionDone: 'Mysoft bağlandı',
  disconnection: {
    title: 'Mysoft bağlantısı kesilsin mi?',
    message: 'Yeniden bağlayana kadar e-belge kesilemez, paylaşılamaz ve iptal edilemez.',
    done: 'Mysoft bağlantısı kesildi',
  },
  errors: {
    integrator_not_connected:
      'Mysoft bağlı değil. Yönetici, Menü’deki Entegrasyonlar’dan bağlayabilir.',
    integrator_credentials_rejected: 'Mysoft erişim anahtarını kabul etmedi.',
    integrator_company_mismatch: 'Bu anahtar işletmenizin vergi numarasını kapsamıyor.',
    integrator_rejected: 'Mysoft isteği reddetti.',
    integrator_unreachable: 'Mysoft’a ulaşılamadı. Yeniden deneyin.',
  },
};
