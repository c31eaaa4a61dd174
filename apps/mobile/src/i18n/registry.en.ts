export { en as auth } from '@/features/auth/i18n/en';
export { en as contacts } from '@/features/contacts/i18n/en';
export { en as home } from '@/features/home/i18n/en';
export { en as menu } from '@/features/menu/i18n/en';
export { en as sanctions } from '@/features/sanctions/i18n/en';
export { en as rules } from '@/features/rules/i18n/en';
export { en as series } from '@/features/series/i18n/en';
export { en as stock } from '@/features/stock/i18n/en';

export { en as common } from './common/en';
