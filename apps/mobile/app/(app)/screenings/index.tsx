export { PendingScreeningsScreen as default } from '@/features/sanctions/PendingScreeningsScreen';
