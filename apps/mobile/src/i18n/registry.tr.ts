export { tr as auth } from '@/features/auth/i18n/tr';
export { tr as contacts } from '@/features/contacts/i18n/tr';
export { tr as cardScan } from '@/features/cardScan/i18n/tr';
export { tr as chip } from '@/features/chip/i18n/tr';
export { tr as home } from '@/features/home/i18n/tr';
export { tr as identity } from '@/features/identity/i18n/tr';
export { tr as kycForm } from '@/features/kycForm/i18n/tr';
export { tr as menu } from '@/features/menu/i18n/tr';
export { tr as sanctions } from '@/features/sanctions/i18n/tr';
export { tr as rules } from '@/features/rules/i18n/tr';
export { tr as series } from '@/features/series/i18n/tr';
export { tr as stock } from '@/features/stock/i18n/tr';
export { tr as verifications } from '@/features/verifications/i18n/tr';
export { tr as wizard } from '@/features/wizard/i18n/tr';

export { tr as common } from './common/tr';
