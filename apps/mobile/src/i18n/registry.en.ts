export { en as auth } from '@/features/auth/i18n/en';
export { en as contacts } from '@/features/contacts/i18n/en';
export { en as cardScan } from '@/features/cardScan/i18n/en';
export { en as chip } from '@/features/chip/i18n/en';
export { en as home } from '@/features/home/i18n/en';
export { en as identity } from '@/features/identity/i18n/en';
export { en as kycForm } from '@/features/kycForm/i18n/en';
export { en as menu } from '@/features/menu/i18n/en';
export { en as sanctions } from '@/features/sanctions/i18n/en';
export { en as rules } from '@/features/rules/i18n/en';
export { en as series } from '@/features/series/i18n/en';
export { en as stock } from '@/features/stock/i18n/en';
export { en as verifications } from '@/features/verifications/i18n/en';
export { en as wizard } from '@/features/wizard/i18n/en';

export { en as common } from './common/en';
