export { MovementsScreen as default } from '@/features/bank/movements/MovementsScreen';
