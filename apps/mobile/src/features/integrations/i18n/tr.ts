import type { en } from './en';

export const tr: typeof en = {
  title: 'Entegrasyonlar',
  connected: 'Bağlı',
  notConnected: 'Bağlı değil',
  checkAndConnect: 'Kontrol et ve bağla',
  replace: 'Hesabı değiştir',
  disconnect: 'Bağlantıyı kes',
  secretHint: 'Sunucuda şifreli saklanır, bir daha gösterilmez.',
  sms: {
    title: 'SMS hesabı',
    providers: 'Verimor, GoldMesaj',
    explanation:
      'Kodlar Miyar’ın hesabından gidiyor. Kendi hesabınızı bağlarsanız müşteri gönderen olarak işletmenizi görür.',
    connect: 'SMS hesabı bağla',
    connectionDone: 'SMS hesabı bağlandı',
    provider: 'Sağlayıcı',
    username: 'Kullanıcı adı',
    password: 'API şifresi',
    senderName: 'SMS başlığı',
    senderNameHint: 'Sağlayıcınızın onayladığı başlık; en fazla 11 karakter.',
    approvedNames: 'Bu başlık onaylı değil. Onaylı başlıklarınız: {{names}}',
    allowListHint:
      'Önce Verimor panelinde (OİM) “SMS Ayarlarım” bölümündeki izinli IP adreslerine bu adresi ekleyin.',
    serverAddress: 'Sunucu IP',
    balance: 'Bakiye',
    credits_one: '{{number}} kredi',
    credits_other: '{{number}} kredi',
    lowCredit: 'Sağlayıcınızdan kredi yükleyin. Kredi yoksa müşterilere kod gitmez.',
    test: 'Bana deneme mesajı gönder',
    testSent: '{{phone}} numarasına deneme mesajı gönderildi',
    disconnection: {
      title: 'SMS bağlantısı kesilsin mi?',
      message: 'Kullanıcı adı ve şifre silinir; kodlar yeniden Miyar’ın hesabından gider.',
      done: 'SMS bağlantısı kesildi',
    },
  },
  errors: {
    sms_not_connected: 'Bağlı SMS hesabı yok. Entegrasyonlar’dan bir hesap bağlayın.',
    sms_credentials_rejected:
      'SMS sağlayıcısı kullanıcı adını veya API şifresini kabul etmedi. Panelinden kontrol edip Entegrasyonlar’da yeniden girin.',
    sms_ip_not_allowed:
      'SMS hesabı Miyar sunucusuna izin vermiyor. Entegrasyonlar’da görünen sunucu IP’sini sağlayıcının paneline ekleyin.',
    sms_credit_insufficient:
      'SMS hesabının kredisi bitti. Sağlayıcıdan kredi yükleyip yeniden deneyin.',
    sms_sender_rejected:
      'SMS başlığı onaylı değil. Sağlayıcıya onaylatın veya Entegrasyonlar’da onaylı bir başlık girin.',
    sms_phone_rejected: 'SMS sağlayıcısı bu numaraya gönderemiyor. Numarayı kontrol edin.',
    sms_message_rejected:
      'SMS sağlayıcısı mesajı reddetti. Yeniden deneyin; sürerse sağlayıcıyı arayın.',
    sms_provider_busy: 'SMS sağlayıcısı istekleri sınırlıyor. Bir dakika bekleyip yeniden deneyin.',
    sms_provider_unreachable:
      'SMS sağlayıcısı yanıt vermiyor. Birkaç dakika sonra yeniden deneyin.',
    sms_provider_failed:
      'SMS sağlayıcısı isteği reddetti. Panelinden hesabın durumunu, şifresini ve bakiyesini kontrol edin.',
  },
};
