import { Asset } from 'expo-asset';

import { createDevSetting } from '../devSetting';

const photos = require.context('../../../../packages/id-ocr/test/fixtures', false, /\.jpg$/);

const DEFAULT_SPECIMEN = '02-typical';

const otherSpecimens = photos
  .keys()
  .flatMap((key) => /^\.\/(.+)-front\.jpg$/.exec(key)?.[1] ?? [])
  .filter((name) => name !== DEFAULT_SPECIMEN);

export const specimenSetting = createDevSetting('specimen', 'Specimen card', [
  DEFAULT_SPECIMEN,
  ...otherSpecimens,
]);

/** Returns the selected specimen's photo of one side, if it has that side. */
export function findSpecimenUri(side: 'front' | 'back'): string | undefined {
  const key = `./${specimenSetting.getValue()}-${side}.jpg`;
  return photos.keys().includes(key) ? Asset.fromModule(photos<number>(key)).uri : undefined;
}
