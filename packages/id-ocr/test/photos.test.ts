import path from 'node:path';

import sharp from 'sharp';

import { decodeImage, nodeRuntime } from '../scripts/nodeAdapters';
import { readCard } from '../scripts/readCard';
import {
  createDocumentReader,
  type DocumentReader,
  type DocumentSide,
  reconcileSides,
} from '../src';
import { cards } from './fixtures/expected.json';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

let reader: DocumentReader;
beforeAll(async () => {
  reader = await createDocumentReader(nodeRuntime, 2027);
});
afterAll(() => reader.release());

function openPhoto(side: DocumentSide) {
  return sharp(path.join(FIXTURE_DIRECTORY, `02-typical-${side}.jpg`));
}

function createSvg(content: string, width = 1280): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="960" font-family="sans-serif">${content}</svg>`
  );
}

function createFinger(x: number, y: number, width: number, height: number) {
  const rectangle = `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#b8805f"/>`;
  return [{ input: createSvg(rectangle, 960), left: 0, top: 0 }];
}

function createPage(lines: string[]) {
  const texts = lines.map(
    (line, index) => `<text x="300" y="${300 + 80 * index}" font-size="36">${line}</text>`
  );
  return sharp(createSvg(`<rect width="1280" height="960" fill="#ddd"/>${texts.join('')}`));
}

async function readPhoto(photo: ReturnType<typeof sharp>, side: DocumentSide) {
  return reader.readSide(await decodeImage(await photo.jpeg({ quality: 90 }).toBuffer()), side);
}

describe('reading', () => {
  test.each(cards)('gives every field of $id', async (card) => {
    const { fields } = await readCard(reader, FIXTURE_DIRECTORY, card);

    expect(fields).toMatchObject(card.fields);
  });

  test.each([25, 90, 180, 270])(
    'finds the names on a front rotated by %d degrees',
    async (degrees) => {
      expect(await readPhoto(openPhoto('front').rotate(degrees), 'front')).toMatchObject({
        reading: {
          printedFields: { surname: { value: 'ALTINTAŞ' }, givenNames: { value: 'PINAR' } },
        },
      });
    }
  );

  test.each([-25, 90, 180])('finds the MRZ on a back rotated by %d degrees', async (degrees) => {
    expect(await readPhoto(openPhoto('back').rotate(degrees), 'back')).toMatchObject({
      reading: { mrzFields: { documentNumber: { value: 'A58F69537', isChecked: true } } },
    });
  });

  test('locates a field in the pixels of the photo', async () => {
    const result = await readPhoto(openPhoto('front'), 'front');

    expect(result).toHaveProperty(
      'reading.printedFields.nationalId.box.centerY',
      expect.closeTo(342, -1)
    );
  });

  test('follows a name into a reflection', async () => {
    const reflection = createSvg(`<filter id="soft"><feGaussianBlur stdDeviation="20"/></filter>
      <circle cx="720" cy="425" r="150" fill="white" opacity="0.85" filter="url(#soft)"/>`);

    expect(
      await readPhoto(openPhoto('front').composite([{ input: reflection }]), 'front')
    ).toHaveProperty('reading.printedFields.surname.value', 'ALTINTAŞ');
  });

  test("flags an old card's surname when a finger hides its last letter", async () => {
    const photo = sharp(path.join(FIXTURE_DIRECTORY, '04-legacy-front.jpg'));

    const result = await readPhoto(photo.composite(createFinger(376, 672, 80, 44)), 'front');

    expect(result.status === 'read' && reconcileSides(result.reading)).toMatchObject({
      document: { uncertainFields: ['surname'] },
    });
  });

  test('recognizes the front of a residence permit', async () => {
    const permit = createPage(['İKAMET İZNİ BELGESİ', 'RESIDENCE PERMIT', '99123456740']);

    expect(await readPhoto(permit, 'front')).toMatchObject({
      reading: { kind: 'foreign_card', printedFields: { nationalId: { value: '99123456740' } } },
    });
  });
});

describe('a problem is named for', () => {
  test.each([
    ['back', 'front'],
    ['front', 'back'],
  ] as const)('a %s in place of the %s', async (actualSide, expectedSide) => {
    expect(await readPhoto(openPhoto(actualSide), expectedSide)).toMatchObject({
      problem: 'wrong_side',
    });
  });

  test('the back of an old card', async () => {
    const back = createPage(['MEDENİ HALİ', 'KAN GRUBU', 'VERİLDİĞİ YER']);

    expect(await readPhoto(back, 'front')).toMatchObject({ problem: 'wrong_side' });
  });

  test('sides of different cards', async () => {
    const fileNames = { front: '01-clean-front.jpg', back: '02-typical-back.jpg' };

    expect(await readCard(reader, FIXTURE_DIRECTORY, fileNames)).toMatchObject({
      problem: 'different_cards',
    });
  });

  test('an empty counter', async () => {
    const counter = openPhoto('front').extract({ left: 0, top: 0, width: 1280, height: 160 });

    expect(await readPhoto(counter, 'front')).toMatchObject({ problem: 'no_card' });
  });

  test('a receipt', async () => {
    const receipt = createPage(['22 AYAR BİLEZİK', 'Tarih 14.03.2026', 'TOPLAM 48.250,00']);

    expect(await readPhoto(receipt, 'front')).toMatchObject({ problem: 'no_card' });
  });

  test.each([6, 10])('a blur of %d pixels', async (sigma) => {
    expect(await readPhoto(openPhoto('front').blur(sigma), 'front')).toMatchObject({
      problem: 'blur',
    });
  });

  test('a finger over the MRZ', async () => {
    const photo = openPhoto('back').composite(createFinger(140, 640, 600, 150));

    expect(await readPhoto(photo, 'back')).toMatchObject({ problem: 'illegible' });
  });

  test('darkness', async () => {
    expect(await readPhoto(openPhoto('front').linear(0.005), 'front')).toMatchObject({
      problem: 'darkness',
    });
  });

  test('glare over the names', async () => {
    const glare = createSvg('<ellipse cx="530" cy="460" rx="140" ry="75" fill="white"/>');

    expect(
      await readPhoto(openPhoto('front').composite([{ input: glare }]), 'front')
    ).toMatchObject({
      reading: { isComplete: false, qualityProblem: 'glare' },
    });
  });
});

describe('the reader', () => {
  const truncatedImage = { width: 100, height: 100, data: new Uint8Array(10) };

  test('rejects pixel data of the wrong length', async () => {
    await expect(reader.readSide(truncatedImage, 'front')).rejects.toThrow('expected 40000');
  });

  test('rejects an image that was not downscaled', async () => {
    const image = { width: 4000, height: 1, data: new Uint8Array(16000) };

    await expect(reader.readSide(image, 'front')).rejects.toThrow('at most 1280');
  });

  test('runs a read that was queued behind a failing one', async () => {
    const singlePixel = { width: 1, height: 1, data: new Uint8Array(4) };

    const [, second] = await Promise.allSettled([
      reader.readSide(truncatedImage, 'front'),
      reader.readSide(singlePixel, 'front'),
    ]);

    expect(second).toMatchObject({ value: { problem: 'no_card' } });
  });

  test('releases the loaded models when another fails to load', async () => {
    const release = jest.fn();
    const createSession = jest
      .fn()
      .mockResolvedValueOnce({ release })
      .mockRejectedValue(new Error('out of memory'));

    await expect(createDocumentReader({ ...nodeRuntime, createSession })).rejects.toThrow(
      'out of memory'
    );
    expect(release).toHaveBeenCalledTimes(1);
  });
});
