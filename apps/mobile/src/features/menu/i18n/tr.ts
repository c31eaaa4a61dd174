import type { en } from './en';

export const tr: typeof en = {
  title: 'Menü',
  sections: {
    records: 'Kayıtlar',
    lookups: 'Sorgular',
    oversight: 'Denetim ve raporlar',
    management: 'Yönetim',
    goldTrade: 'Altın ticareti',
    account: 'Hesap',
    preferences: 'Tercihler',
  },
  followDevice: 'Telefonla aynı',
  language: 'Dil',
  appearance: 'Görünüm',
  light: 'Açık',
  dark: 'Koyu',
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Miyar’ı bu telefonda kullanmak için yeniden giriş yapmanız gerekecek.',
    queueMessage_one:
      '{{count}} doğrulama henüz gönderilmedi. Bu telefonda saklanır ve yeniden giriş yaptığınızda gönderilir.',
    queueMessage_other:
      '{{count}} doğrulama henüz gönderilmedi. Bu telefonda saklanır ve yeniden giriş yaptığınızda gönderilir.',
  },
};
