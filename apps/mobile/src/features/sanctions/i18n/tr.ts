import type { en } from './en';

export const tr: typeof en = {
  errors: {
    sanctions_unavailable:
      'Yüklü yaptırım listesi olmadığından arama yapılamadı. Desteğe başvurun.',
    screening_decision_required: 'Mühürlemeden önce olası yaptırım eşleşmesini karara bağlayın.',
  },
};
