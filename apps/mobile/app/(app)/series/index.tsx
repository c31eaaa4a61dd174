export { SeriesListScreen as default } from '@/features/series/SeriesListScreen';
