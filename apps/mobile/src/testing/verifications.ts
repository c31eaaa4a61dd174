import type { Identity, KycForm, KycFormText, NewVerification, Verification } from '@/api';

export const sampleIdentity: Identity = {
  document_type: 'id_card',
  national_id: '10000000146',
  first_name: 'GÜLŞAH',
  last_name: 'ÇETİNKAYA',
  birth_date: '1990-04-12',
  doc_no: 'A12B34567',
  doc_expiry: '2099-05-21',
};

const formText: KycFormText = {
  title: 'Acquaintance form',
  organisation_name: 'Örnek Kuyumculuk',
  account_question: 'On whose account?',
  own_account_answer: 'My own',
  third_party_answer: 'Another',
  pep_question: 'Public office?',
  funds_question: 'Source of funds?',
  funds_answers: [{ value: 'savings', label: 'Savings' }],
  declaration: 'This is true.',
  privacy_acknowledgement: 'I have read the notice.',
  privacy_link_text: 'notice',
  privacy_notice: [{ heading: 'Data controller', body: 'The shop processes your data.' }],
};

export const sampleKycForm: KycForm = {
  version: '1',
  asks_risk_questions: false,
  en: formText,
  tr: { ...formText, title: 'Müşteri tanıma formu' },
};

/** A complete record that waits for its seal. */
export const sampleVerification: Verification = {
  id: 'verification-1',
  version: 1,
  branch_id: 'branch-1',
  created_at: '2027-01-08T11:05:00Z',
  created_by_name: 'Selin Demir',
  method: 'ocr',
  status: 'pending_seal',
  missing: [],
  is_card_expired: false,
  phone_verified_at: '2027-01-08T11:06:00Z',
  signed_form: { text: formText, signed_at: '2027-01-08T11:05:00Z' },
  fields: {
    identity: sampleIdentity,
    address: 'Örnek Mah. 4',
    occupation: 'Mimar',
    phone: '+905321112233',
    form: { form_version: '1', language: 'en', acts_for_third_party: false, signature_hash: 'abc' },
  },
};

export const sampleRequest: NewVerification = {
  id: sampleVerification.id,
  branch_id: sampleVerification.branch_id,
  captured_at: sampleVerification.created_at,
  fields: sampleVerification.fields,
  phone_proof: 'proof',
};
