export { HistoryScreen as default } from '@/features/sanctions/HistoryScreen';
