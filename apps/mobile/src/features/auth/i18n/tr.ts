import type { en } from './en';

export const tr: typeof en = {
  title: 'Miyar’a giriş yapın',
  tagline: 'Müşterinizi tanıyın, belgenizi kesin.',
  disclaimer: 'Miyar ticari bir üründür; resmî bir kamu uygulaması değildir.',
  method: 'Giriş yöntemi',
  methods: { sms: 'SMS', password: 'Şifre' },
  passwordHint: 'Şifreniz yoksa veya unuttuysanız SMS ile girip Menü’den belirleyin.',
  phoneLabel: 'Cep telefonu',
  codeLabel: '6 haneli kod',
  sendCode: 'Kod gönder',
  sendNewCode: 'Yeni kod gönder',
  resendCountdown: 'Yeni kodu {{countdown}} sonra isteyebilirsiniz.',
  signIn: 'Giriş yap',
  errors: {
    account_not_found: 'Bu numaraya kayıtlı hesap yok. Yöneticinizden sizi eklemesini isteyin.',
    code_wrong: 'Kod hatalı. Kalan deneme hakkı: {{attempts_left}}.',
    code_expired: 'Kodun süresi doldu. Yeni kod isteyin.',
    code_locked: 'Çok fazla hatalı deneme yapıldı. Bu kod kilitlendi; yeni kod isteyin.',
    resend_too_early: 'Az önce kod gönderildi. Yenisi için bir dakika bekleyin.',
    phone_country_not_allowed: 'Bu ülkeye kod gönderilemiyor.',
    phone_proof_invalid: 'Telefon doğrulaması artık geçerli değil. Numarayı yeniden doğrulayın.',
    sms_failed: 'SMS gönderilemedi. Lütfen yeniden deneyin.',
  },
};
