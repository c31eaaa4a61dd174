export { en as auth } from '@/features/auth/i18n/en';
export { en as home } from '@/features/home/i18n/en';
export { en as menu } from '@/features/menu/i18n/en';

export { en as common } from './common/en';
