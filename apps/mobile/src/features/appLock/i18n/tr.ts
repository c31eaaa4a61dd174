import type { en } from './en';

export const tr: typeof en = {
  title: 'Uygulama kilidi',
  setting: {
    title: 'Miyar’ı kilitle',
    message: 'Yüzünüz, parmak iziniz veya telefon şifrenizle açılır.',
  },
  rules: 'Ne zaman kilitlenir',
  resumeRule: {
    title: 'Uygulamayı açarken',
    message: 'Arka planda bir dakika kalınca da kilitlenir.',
  },
  customerRule: {
    title: 'İmza adımından çıkarken',
    message: 'Telefonu eline alan müşteri yalnızca kendi formunu görür.',
  },
  appSwitcher: 'Kilidi kullanmasanız da ekranlar son uygulamalar listesinde gizlenir.',
  noScreenLock:
    'Bu telefonda ekran kilidi yok. Telefonun ayarlarından şifre belirleyip yeniden deneyin.',
  turnedOff: 'Telefonda artık ekran kilidi olmadığı için uygulama kilidi kapatıldı.',
  prompt: 'Miyar’ın kilidini açın',
  changePrompt: 'Uygulama kilidini değiştirin',
  unlock: 'Kilidi aç',
  resume: {
    title: 'Miyar kilitli',
    message: 'Devam etmek için yüzünüzü, parmak izinizi veya telefon şifrenizi kullanın.',
  },
  customer: { title: 'Teşekkür ederiz', message: 'Lütfen telefonu görevliye geri verin.' },
};
