export { SearchScreen as default } from '@/features/sanctions/SearchScreen';
