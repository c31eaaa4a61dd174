import type { DocumentKind, DocumentSide, SideReading, SideResult } from '@miyar/id-ocr';
import { screen } from '@testing-library/react-native';

import type { Adapters } from '@/device/adapters';
import { advanceTime, deleteTestPhoto, renderScreen } from '@/testing';

import { DocumentScanner } from './DocumentScanner';
import type { DocumentScan } from './scan';

const mockReadSide = jest.fn<Promise<SideResult>, [unknown, DocumentSide]>();

jest.mock('@miyar/id-ocr', () => ({
  ...jest.requireActual<object>('@miyar/id-ocr'),
  createDocumentReader: () => Promise.resolve({ readSide: mockReadSide, release: jest.fn() }),
}));

function createResult(
  side: DocumentSide,
  nationalId: string,
  overrides: Partial<SideReading> = {}
): SideResult {
  const box = { centerX: 1, centerY: 1, width: 2, height: 1, angle: 0 };
  const fields = { nationalId: { value: nationalId, confidence: 1, isChecked: true, box } };
  const [printedFields, mrzFields] = side === 'front' ? [fields, {}] : [{}, fields];
  return {
    status: 'read',
    reading: { kind: 'id_card', side, isComplete: true, printedFields, mrzFields, ...overrides },
  };
}

async function renderScanner(adapters: Partial<Adapters> = {}) {
  const onComplete = jest.fn<undefined, [DocumentScan | undefined]>();
  const { user } = await renderScreen(<DocumentScanner onComplete={onComplete} />, {
    adapters: {
      loadOnnxRuntime: jest.fn().mockResolvedValue({}),
      decodePhoto: () =>
        Promise.resolve({
          image: { width: 1, height: 1, data: new Uint8Array(4) },
          jpeg: new Uint8Array(1),
        }),
      ...adapters,
    },
  });
  return { user, onComplete };
}

async function readNextStill(result: SideResult): Promise<void> {
  mockReadSide.mockResolvedValueOnce(result);
  await advanceTime(250);
}

beforeEach(() => {
  mockReadSide.mockReset().mockResolvedValue({ status: 'rejected', problem: 'no_card' });
  deleteTestPhoto.mockClear();
});

test('captures both sides without a tap', async () => {
  const { onComplete } = await renderScanner();

  await readNextStill(createResult('front', '10000000146'));
  await readNextStill(createResult('back', '10000000146'));

  expect(onComplete.mock.calls).toMatchObject([
    [{ document: { fields: { nationalId: '10000000146' } } }],
  ]);
});

test.each<DocumentKind>(['legacy_id_card', 'passport'])(
  'does not photograph the back of a %s',
  async (kind) => {
    const { onComplete } = await renderScanner();

    await readNextStill(createResult('front', '10000000146', { kind }));

    expect(onComplete.mock.calls).toMatchObject([[{ captures: { back: undefined } }]]);
  }
);

test('starts again when the sides belong to different cards', async () => {
  await renderScanner();

  await readNextStill(createResult('front', '10000000146'));
  await readNextStill(createResult('back', '19090909018'));

  expect(screen.getByText(/belong to different cards/)).toBeOnTheScreen();
  expect(screen.getByText('Front of the card')).toBeOnTheScreen();
});

test.each([
  ['no_card', /No card/],
  ['illegible', /Unreadable/],
  ['wrong_side', /Wrong side/],
  ['glare', /Glare/],
  ['blur', /Blurry/],
  ['darkness', /Too dark/],
] as const)('names the problem %s', async (problem, expectedMessage) => {
  await renderScanner();

  await readNextStill({ status: 'rejected', problem });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the shutter offers a retake of an incomplete photo', async () => {
  mockReadSide.mockResolvedValue(
    createResult('front', '10000000146', { isComplete: false, qualityProblem: 'glare' })
  );
  const { user } = await renderScanner();

  await user.press(screen.getByRole('button', { name: 'Take photo' }));

  expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('deletes a photo that could not be decoded', async () => {
  await renderScanner({ decodePhoto: () => Promise.reject(new Error('decoding failed')) });

  await advanceTime(250);

  expect(deleteTestPhoto).toHaveBeenCalledTimes(1);
});

test('a denied camera offers the settings', async () => {
  const denyAccess = () => Promise.resolve(false);

  await renderScanner({ cameraPermission: { request: denyAccess, isGranted: denyAccess } });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('typing remains possible when the models fail to load', async () => {
  const { user, onComplete } = await renderScanner({
    loadOnnxRuntime: () => Promise.reject(new Error('out of memory')),
  });
  await screen.findByText('The card reader did not start');

  await user.press(screen.getByRole('button', { name: 'Type the details' }));

  expect(onComplete).toHaveBeenCalledWith(undefined);
});
