export { EditSeriesScreen as default } from '@/features/series/EditSeriesScreen';
