import type { en } from './en';

export const tr: typeof en = {
  start: {
    message:
      'Kimlik kartının çipini okutun. Nüfus cüzdanı, pasaport ya da ikamet izninin fotoğrafını çekin.',
    action: 'Çipi okut',
  },
  access: {
    title: 'Çipin kilidini açın',
    message: 'Çip, kartta yazan üç bilgiyle açılır.',
    scan: 'Kartın arkasını tara',
    scanHint: 'Üçünü de doldurur',
    submit: 'Okumayı başlat',
    nationalIdEntered: 'Bu, T.C. kimlik numarası. 9 karakterli seri numarasını girin.',
    wrongLength: 'Seri no 9 karakterdir, örneğin A12B34567.',
    unusualPattern:
      'Genellikle yalnızca 1. ve 4. karakter harftir. O ile 0, I ile 1 karışmış olabilir.',
    scanFailed: 'Bilgiler okunamadı. Yeniden tarayın ya da yazın.',
    otherDocument: 'Bu belge kamerayla okunur. Ön yüzüyle başlayın.',
  },
  antenna: {
    ios: 'telefonun arka yüzünün üst kısmına',
    android: 'telefonun arka yüzünün ortasına',
  },
  prompts: {
    hold: { title: 'Kartı yaklaştırın', message: 'Kartı {{antenna}} dayayın ve bekleyin.' },
    locateAntenna: {
      title: 'Kart aranıyor',
      message: 'Kart {{antenna}} değmeli. Birkaç saniye bekleyin.',
    },
    slideCard: {
      title: 'Başka bir yer deneyin',
      message: 'Kartı yavaşça aşağı yukarı kaydırın. Kalın ya da metal kılıfı çıkarın.',
    },
    holdAgain: {
      title: 'Kart yerinden oynadı',
      message: 'Kartı yeniden telefona dayayın. Okuma kaldığı yerden devam eder.',
    },
  },
  reading: {
    title: 'Kartı kıpırdatmayın',
    message: 'Kart telefonun arkasında kalsın. Kayarsa kaldığı yerden devam eder.',
  },
  checking: { title: 'Çip doğrulanıyor', message: 'Kartı artık çekebilirsiniz.' },
  phases: {
    access: 'Güvenli bağlantı',
    identity: 'Kimlik bilgileri',
    portrait: 'Fotoğraf',
    check: 'Çip doğrulaması',
  },
  phaseStates: { pending: 'bekliyor', active: 'sürüyor', paused: 'durakladı', done: 'tamamlandı' },
  percent: '%{{percent}}',
  sheet: {
    access: 'Kartı kıpırdatmayın\nBağlanıyor',
    identity: 'Kartı kıpırdatmayın\nKimlik bilgileri %{{percent}}',
    portrait: 'Kartı kıpırdatmayın\nFotoğraf %{{percent}}',
    done: 'Kart okundu',
  },
  failures: {
    access_denied: {
      title: 'Bilgiler kartla eşleşmiyor',
      message: 'Çip açılmadı. Seri numarasını, doğum ve son geçerlilik tarihlerini kontrol edin.',
    },
    connection_lost: {
      title: 'Kartla bağlantı koptu',
      message: 'Kartı masaya, telefonu da üstüne koyun. Şimdiye kadar okunanlar korunur.',
    },
    different_card: {
      title: 'Bu başka bir kart',
      message: 'Okumaya başladığınız kartı telefona dayayın.',
    },
    nfc_disabled: {
      title: 'NFC kapalı',
      message: 'Telefonun ayarlarından NFC’yi açın, sonra dönüp yeniden deneyin.',
    },
    nfc_unavailable: {
      title: 'NFC kullanılamıyor',
      message: 'Bu telefon Miyar’ın çip okumasına izin vermiyor. Kamerayı kullanın.',
    },
    not_an_id_card: {
      title: 'Bu bir T.C. kimlik kartı değil',
      message: 'Banka ve ulaşım kartlarını telefondan uzak tutun.',
    },
    timeout: {
      title: 'Kart bulunamadı',
      message: 'Kılıfı çıkarın ve kartı telefonun arka yüzüne iyice dayayın.',
    },
    unreadable: { title: 'Çip okunamadı', message: 'Kartı uzaklaştırıp yeniden telefona dayayın.' },
  },
  actions: {
    retry: 'Yeniden dene',
    resume: 'Okumaya devam et',
    checkDetails: 'Bilgileri kontrol et',
    openSettings: 'NFC ayarlarını aç',
    useCamera: 'Fotoğrafla devam et',
    useCameraHint: 'Çip doğrulaması yapılmaz',
  },
  summary: {
    title: 'Kart okundu',
    comparePortrait: 'Fotoğrafı müşteriyle karşılaştırın.',
    readOnly: 'Çipten okunan bilgiler değiştirilemez.',
    portrait: 'Çipteki fotoğraf',
    unchecked: {
      title: 'Henüz doğrulanmadı',
      message: 'Çip, kayıt sunucuya ulaşınca doğrulanır. Sonuç kayıtta görünür.',
    },
    noPortrait: {
      title: 'Çipte gösterilecek fotoğraf yok',
      message: '15 yaşından küçüklerin kartında fotoğraf bulunmaz.',
    },
  },
  continueAfterFailure: {
    action: 'Yine de devam et',
    title: 'Bu kartla devam edilsin mi?',
    message: 'Kart sahte olabilir. Çipin doğrulamadan geçemediği kayıtta kalıcı olarak görünür.',
  },
  tags: {
    authentic: 'Çip doğrulandı',
    presence_unproven: 'Çip kısmen doğrulandı',
    unknown_issuer: 'Veren makam tanınmıyor',
    failed: 'Çip geçersiz',
  },
  outcomes: {
    authentic: 'Çip gerçek',
    presence_unproven: 'Bilgiler gerçek, ancak çip kopya olabilir',
    unknown_issuer: 'Kartı veren makam tanınmıyor',
    failed: 'Çip doğrulamadan geçemedi',
  },
  findings: {
    verified: 'Bilgiler nüfus idaresinin imzasını taşıyor ve çip kopya değil.',
    challenge_not_issued:
      'Çipin yanıtının bu okumaya ait olduğu kanıtlanamadı. Telefon uzun süre çevrimdışı kalmış olabilir.',
    active_authentication_unsupported:
      'Bilgiler nüfus idaresinin imzasını taşıyor, ancak bu çip asıl olduğunu kanıtlayamıyor.',
    issuer_not_trusted:
      'Bilgiler nüfus idaresinin bilinen bir sertifikasıyla imzalanmamış. Başka bir belge isteyin.',
    algorithm_unsupported:
      'Kart, Miyar’ın doğrulayamadığı bir yöntemle imzalanmış. Başka bir belge isteyin.',
    chip_signature_invalid:
      'Gerçek bir kartın bilgileri başka bir çipe aktarılmış. Bu kart kopya olabilir.',
    data_altered: 'Çipteki bilgiler kart verildikten sonra değiştirilmiş.',
    signature_invalid: 'Çipteki dijital imza geçerli değil.',
    certificate_invalid: 'Kartı imzalayan sertifika geçerli değil.',
    security_object_malformed: 'Çipteki dijital imza bozuk ya da eksik.',
  },
  errors: {
    chip_data_invalid: 'Çipte geçerli bir kimlik yok. Kartı yeniden okutun.',
    chip_fields_read_only: 'Çipten okunan bilgiler değiştirilemez.',
  },
};
