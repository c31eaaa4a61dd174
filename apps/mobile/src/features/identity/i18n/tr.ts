import type { en } from './en';

export const tr: typeof en = {
  documentType: 'Belge',
  documentTypes: {
    id_card: 'Kimlik kartı',
    legacy_id_card: 'Nüfus cüzdanı',
    passport: 'Pasaport',
    residence_permit: 'İkamet izni',
  },
  searchCountry: 'Ülke ara',
  fields: {
    national_id: 'T.C. kimlik no',
    first_name: 'Ad',
    last_name: 'Soyad',
    birth_date: 'Doğum tarihi',
    doc_no: 'Seri no',
    doc_expiry: 'Son geçerlilik',
    nationality: 'Uyruk',
    birthplace: 'Doğum yeri',
  },
  fullName: 'Ad soyad',
  foreignerId: 'Yabancı kimlik no',
  passportNumber: 'Pasaport no',
  items: {
    id: 'Kimlik',
    phone: 'Telefon',
    signature: 'İmza',
    address: 'Adres',
    occupation: 'Meslek',
  },
  itemsInSentence: {
    id: 'kimlik',
    phone: 'telefon',
    signature: 'imza',
    address: 'adres',
    occupation: 'meslek',
  },
  missing: 'Eksik: {{items}}',
  nothingMissing: 'Eksik bilgi yok',
  phoneVerified: 'Doğrulandı',
  phoneNotVerified: 'Doğrulanmadı',
  files: {
    card_front: 'Belgenin ön yüzü',
    card_back: 'Belgenin arka yüzü',
    portrait: 'Fotoğraf',
    signature: 'İmza',
  },
};
