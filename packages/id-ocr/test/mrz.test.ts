import { getItem } from '../src/arrays';
import { decodeRow } from '../src/mrz/decodeRow';
import { TD1, TD3 } from '../src/mrz/formats';
import { parseRows, repairRows } from '../src/mrz/parseRows';
import { getText } from '../src/recognition/ctc';
import { createRowLattice, type Frame } from './lattices';

const NUMBER_ROW = 'I<TURA12B345675<10000000146<<<';
const DATE_ROW = '9001158F3101012TUR<<<<<<<<<<<6';
const NAME_ROW = 'ORNEK<<CAGLA<SULE<<<<<<<<<<<<<';

function readRows(recognizedRows: Iterable<Frame>[], format = TD1) {
  const rows = repairRows(
    recognizedRows.map((row, index) =>
      decodeRow(createRowLattice(row), getItem(format.rows, index), format.rowLength)
    )
  );
  const boxes = rows.map(() => ({ centerX: 0, centerY: 0, width: 900, height: 30, angle: 0 }));
  return { lines: rows.map(getText), ...parseRows(rows, { format, rows: boxes }, 2027) };
}

function replaceFrame(row: string, frameIndex: number, frame: Frame): Frame[] {
  return Array.from(row, (character, index) => (index === frameIndex ? frame : character));
}

test('parses the ID card', () => {
  expect(readRows([NUMBER_ROW, DATE_ROW, NAME_ROW])).toMatchObject({
    nationalId: { value: '10000000146', isChecked: true },
    documentNumber: { value: 'A12B34567', isChecked: true },
    birthDate: { value: '1990-01-15', isChecked: true },
    expiryDate: { value: '2031-01-01', isChecked: true },
    surname: { value: 'ORNEK' },
    givenNames: { value: 'CAGLA SULE' },
  });
});

test('parses the specimen passport of ICAO Doc 9303', () => {
  const rows = [
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
  ];

  expect(readRows(rows, TD3)).toMatchObject({
    lines: rows,
    nationalId: undefined,
    documentNumber: { value: 'L898902C3', isChecked: true },
    givenNames: { value: 'ANNA MARIA' },
  });
});

test('restores fillers that the recognizer skipped', () => {
  const { lines } = readRows([
    NUMBER_ROW,
    '9001158F3101012TUR<_<<_<<_<<<6',
    'ORNEK<_CAGLA<SULE<<_<<_<<_<<_<',
  ]);

  expect(lines).toEqual([NUMBER_ROW, DATE_ROW, NAME_ROW]);
});

test('drops a misread filler after the end of the name', () => {
  const { givenNames } = readRows([NUMBER_ROW, DATE_ROW, replaceFrame(NAME_ROW, 19, 'K')]);

  expect(givenNames?.value).toBe('CAGLA SULE');
});

test('takes the second most probable digit when it satisfies the check digit', () => {
  const { birthDate } = readRows([
    NUMBER_ROW,
    replaceFrame(DATE_ROW, 5, { 6: 0.6, 5: 0.4 }),
    NAME_ROW,
  ]);

  expect(birthDate).toMatchObject({ value: '1990-01-15', isChecked: true });
});

test('does not invent a digit to satisfy a check digit', () => {
  const { birthDate } = readRows([NUMBER_ROW, replaceFrame(DATE_ROW, 5, '6'), NAME_ROW]);

  expect(birthDate).toMatchObject({ value: '1990-01-16', isChecked: false });
});

test('reads the letter O as 0 in the composite check digit', () => {
  const { lines } = readRows([NUMBER_ROW, replaceFrame(DATE_ROW, 29, 'O'), NAME_ROW]);

  expect(lines[1]).toBe('9001158F3101012TUR<<<<<<<<<<<0');
});
