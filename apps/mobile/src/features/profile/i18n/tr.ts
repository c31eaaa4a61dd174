import type { en } from './en';

export const tr: typeof en = {
  password: {
    title: 'Şifre',
    setExplanation: 'Şifre belirlerseniz SMS beklemeden giriş yapabilirsiniz.',
    changeExplanation: 'Şifrenizi değiştirince diğer telefonlardaki oturumlarınız kapanır.',
    current: 'Mevcut şifre',
    forgottenHint: 'Unuttunuz mu? Çıkış yapıp SMS ile girin; ilk 15 dakika mevcut şifre sorulmaz.',
    new: 'Yeni şifre',
    length: 'En az {{min}} karakter kullanın.',
    saved: 'Şifre kaydedildi',
  },
  about: {
    title: 'Hakkında',
    version: 'Sürüm {{version}}',
    privacy: 'Gizlilik',
    noticeDescription: 'Müşteriler için KVKK metni',
    encryption: {
      title: 'Şifreli saklama',
      message: 'Kimlik görüntüleri ve imzalar şifreli saklanır; telefonun galerisine kaydedilmez.',
    },
    account: {
      title: 'Sizin verileriniz',
      message:
        'İşletmeniz; adınızı, numaranızı, telefon modelinizi ve Miyar’daki işlemlerinizin kaydını tutar.',
    },
  },
  errors: {
    password_wrong: 'Şifre hatalı. Kalan deneme hakkı: {{attempts_left}}.',
    password_locked: 'Çok fazla hatalı şifre girildi. SMS ile girin veya 15 dakika sonra deneyin.',
  },
};
