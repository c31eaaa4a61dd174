export { KmtsHistoryScreen as default } from '@/features/kmts/KmtsHistoryScreen';
