import { replaceFiles, SimulatedChip } from '@miyar/dev-chip';
import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { parseMaxResponseLength } from '../src/capabilities';
import { extractPortrait, parseListedTags, parseModulusLength } from '../src/dataGroups';
import { ChipError } from '../src/errors';
import { type FileName, FileTag } from '../src/files';
import { parseHolder } from '../src/holder';
import { parseCardAccess } from '../src/paceParameters';
import { encodeElement, parseElements, unwrapElement } from '../src/tlv';
import {
  createCardWithPortrait,
  createReader,
  encodeCardAccess,
  encodePortraitGroup,
  EXTENDED_ATR_INFO,
  getFile,
  interceptResponses,
  readCard,
} from './helpers';

fc.configureGlobal({ seed: 9303, numRuns: 1000 });

const now = new Date('2027-01-08');
const smallCard = createCardWithPortrait(300);
const byteEdits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });

function applyEdits(bytes: Uint8Array, edits: [index: number, value: number][]): Uint8Array {
  const edited = bytes.slice();
  for (const [index, value] of edits) edited[index % edited.length] = value;
  return edited;
}

/** Returns what `action` throws, unless that is a ChipError. */
async function findUntypedError(action: () => unknown): Promise<unknown> {
  try {
    await action();
    return undefined;
  } catch (error) {
    return error instanceof ChipError ? undefined : error;
  }
}

describe.each<[string, Uint8Array, (file: Uint8Array) => unknown]>([
  ['EF.COM', getFile('com'), parseListedTags],
  ['EF.SOD', getFile('sod'), (file) => parseElements(unwrapElement(file, FileTag.sod))],
  ['EF.CardAccess', encodeCardAccess(['0202', 13]), parseCardAccess],
  ['DG1', getFile('dg1'), (file) => parseHolder(file, undefined, now)],
  ['DG2', encodePortraitGroup(new Uint8Array(20)), extractPortrait],
  ['DG11', getFile('dg11'), (file) => parseHolder(getFile('dg1'), file, now)],
  ['DG15', getFile('dg15'), parseModulusLength],
])('%s', (_name, file, parseFile) => {
  test('every truncation gives a ChipError', () => {
    for (let length = 0; length < file.length; length++) {
      expect(() => parseFile(file.subarray(0, length))).toThrow(ChipError);
    }
  });

  test('corrupt bytes give a result or a ChipError', async () => {
    await fc.assert(
      fc.asyncProperty(byteEdits, async (edits) => {
        expect(await findUntypedError(() => parseFile(applyEdits(file, edits)))).toBeUndefined();
      })
    );
  });
});

test('encoded TLV elements are parsed back', () => {
  const element = fc.record({
    tag: fc.constantFrom(0x30, 0x87, 0x5f1f, 0x7f61),
    value: fc.uint8Array({ maxLength: 300, size: 'max' }),
  });
  fc.assert(
    fc.property(fc.array(element, { maxLength: 4 }), (elements) => {
      const bytes = concatBytes(...elements.map(({ tag, value }) => encodeElement(tag, value)));

      expect(parseElements(bytes).map(({ tag, value }) => ({ tag, value }))).toEqual(elements);
    }),
    { numRuns: 200 }
  );
});

test('random bytes give TLV elements or a ChipError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      expect(await findUntypedError(() => parseElements(bytes))).toBeUndefined();
    })
  );
});

test('any EF.ATR/INFO allows at least short responses', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(parseMaxResponseLength(bytes)).toBeGreaterThanOrEqual(256);
    })
  );
});

test('a portrait of any length is read whole, in short and in extended blocks', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 2400 }),
      fc.boolean(),
      async (length, supportsExtendedLength) => {
        const card = createCardWithPortrait(length, { atrInfo: EXTENDED_ATR_INFO });

        expect((await readCard(card, { supportsExtendedLength })).portrait).toHaveLength(length);
      }
    ),
    // The example's last block is too long for a short response and too short for an extended one.
    { numRuns: 60, examples: [[2200, true]] }
  );
});

test('a chip with a corrupt file gives data or a ChipError', async () => {
  const fileNames = fc.constantFrom(...(Object.keys(FileTag) as FileName[]));
  await fc.assert(
    fc.asyncProperty(fileNames, fc.nat(7), fc.nat(255), async (name, headerIndex, value) => {
      const card = replaceFiles(smallCard, {
        [name]: applyEdits(getFile(name), [[headerIndex, value]]),
      });

      expect(await findUntypedError(() => readCard(card))).toBeUndefined();
    }),
    { numRuns: 100 }
  );
});

test('a corrupt response gives the unchanged files or a ChipError', async () => {
  const expectedFiles = (await readCard(smallCard)).files;
  await fc.assert(
    fc.asyncProperty(fc.nat(26), byteEdits, async (corruptIndex, edits) => {
      const transport = interceptResponses(
        new SimulatedChip(smallCard).connect(),
        (response, commandIndex) =>
          commandIndex === corruptIndex ? applyEdits(response, edits) : response
      );

      const error = await findUntypedError(async () => {
        expect((await createReader().readCard(transport)).files).toEqual(expectedFiles);
      });

      expect(error).toBeUndefined();
    }),
    { numRuns: 150 }
  );
});
