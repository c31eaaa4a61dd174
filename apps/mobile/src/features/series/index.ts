export { useSeriesList } from './queries';
export { seriesChoiceSchema } from './schema';
export { SeriesField } from './SeriesField';
