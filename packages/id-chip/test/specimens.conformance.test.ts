import { genuineCard, replaceFiles } from '@miyar/dev-chip';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { NO_BYTES } from '../src/bytes';
import { formatHex, readCard } from './helpers';

describe.each(['bsi-tr03105-5', 'nl-specimen-2006'])('%s', (specimenName) => {
  function loadFile(name: string): Uint8Array {
    const directory = process.env.REFERENCE_DATA_DIRECTORY;
    if (!directory) throw new Error('REFERENCE_DATA_DIRECTORY is not set');
    return Uint8Array.from(readFileSync(join(directory, 'icao/lds', specimenName, `${name}.bin`)));
  }

  const files = { sod: loadFile('EF_SOD'), dg2: loadFile('DG2'), dg15: loadFile('DG15') };
  const card = replaceFiles(genuineCard, { ...files, com: loadFile('EF_COM') });

  test('its files are read byte for byte', async () => {
    expect((await readCard(card)).files).toEqual(expect.objectContaining(files));
  });

  test('its portrait starts with the JPEG 2000 signature', async () => {
    const { portrait = NO_BYTES } = await readCard(card);

    expect(formatHex(portrait.subarray(0, 8))).toBe('0000000C6A502020');
  });

  test('its passport MRZ is not that of an ID card', async () => {
    await expect(readCard(replaceFiles(card, { dg1: loadFile('DG1') }))).rejects.toMatchObject({
      code: 'not_an_id_card',
    });
  });
});
