export { tr as auth } from '@/features/auth/i18n/tr';
export { tr as home } from '@/features/home/i18n/tr';
export { tr as menu } from '@/features/menu/i18n/tr';

export { tr as common } from './common/tr';
