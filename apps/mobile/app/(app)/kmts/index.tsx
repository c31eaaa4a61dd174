export { KmtsScreen as default } from '@/features/kmts/KmtsScreen';
