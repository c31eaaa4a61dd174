export { NewSeriesScreen as default } from '@/features/series/NewSeriesScreen';
