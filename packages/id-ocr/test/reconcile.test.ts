import {
  type FieldReading,
  type FieldReadings,
  getChipAccessValues,
  reconcileSides,
  type SideReading,
} from '../src';

const BOX = { centerX: 100, centerY: 50, width: 80, height: 20, angle: 0 };

function createField(value: string, confidence = 1): FieldReading {
  return { value, confidence, isChecked: false, box: BOX };
}

function createCheckedField(value: string, confidence = 1): FieldReading {
  return { ...createField(value, confidence), isChecked: true };
}

function createFront(overrides: FieldReadings = {}): SideReading {
  const printedFields = {
    nationalId: createCheckedField('10000000146'),
    surname: createField('ÖRNEK'),
    givenNames: createField('ÇAĞLA ŞULE'),
    birthDate: createField('1990-01-15'),
    documentNumber: createField('A12B34567'),
    expiryDate: createField('2031-01-01'),
    ...overrides,
  };
  return { kind: 'id_card', side: 'front', isComplete: true, printedFields, mrzFields: {} };
}

function createBack(overrides: FieldReadings = {}): SideReading {
  const mrzFields = {
    nationalId: createCheckedField('10000000146'),
    surname: createField('ORNEK'),
    givenNames: createField('CAGLA SULE'),
    birthDate: createCheckedField('1990-01-15'),
    documentNumber: createCheckedField('A12B34567'),
    expiryDate: createCheckedField('2031-01-01'),
    ...overrides,
  };
  return { kind: 'id_card', side: 'back', isComplete: true, printedFields: {}, mrzFields };
}

function getDocument(front: SideReading, back?: SideReading) {
  const result = reconcileSides(front, back);
  if (result.status !== 'reconciled') throw new Error(`status is ${result.status}`);
  return result.document;
}

describe('numbers and dates', () => {
  test('are confirmed when both sides agree', () => {
    expect(getDocument(createFront(), createBack()).uncertainFields).toEqual([]);
  });

  test('come from the MRZ and are flagged when the front clearly differs', () => {
    const document = getDocument(
      createFront({ birthDate: createField('1990-01-16') }),
      createBack()
    );

    expect(document).toMatchObject({
      fields: { birthDate: '1990-01-15' },
      uncertainFields: ['birthDate'],
    });
  });

  test('are flagged when a check digit alone supports faint characters', () => {
    const back = createBack({ expiryDate: createCheckedField('2031-01-01', 0.4) });

    expect(getDocument(createFront({ expiryDate: undefined }), back).uncertainFields).toEqual([
      'expiryDate',
    ]);
  });

  test('are flagged when both sides agree on a value that fails its checksum', () => {
    const fields = { nationalId: createField('12345678901') };

    expect(getDocument(createFront(fields), createBack(fields)).uncertainFields).toEqual([
      'nationalId',
    ]);
  });

  test('come from the MRZ and are flagged when a faint national ID differs but passes its checksum', () => {
    const front = createFront({ nationalId: createCheckedField('10000005646', 0.6) });

    expect(getDocument(front, createBack())).toMatchObject({
      fields: { nationalId: '10000000146' },
      uncertainFields: ['nationalId'],
    });
  });

  test('are flagged when neither side has them', () => {
    const fields = { documentNumber: undefined };

    expect(getDocument(createFront(fields), createBack(fields)).uncertainFields).toEqual([
      'documentNumber',
    ]);
  });

  test('take the century of a centenarian from the front', () => {
    const front = createFront({ birthDate: createField('1924-01-15') });
    const back = createBack({ birthDate: createCheckedField('2024-01-15') });

    expect(getDocument(front, back).fields.birthDate).toBe('1924-01-15');
  });
});

describe('names', () => {
  test.each(['ORNEK', 'OERNEK'])('keep their diacritics when the MRZ spells %s', (spelling) => {
    const document = getDocument(createFront(), createBack({ surname: createField(spelling) }));

    expect(document).toMatchObject({ fields: { surname: 'ÖRNEK' }, uncertainFields: [] });
  });

  test.each([
    ['TUR', 'DENIZ', 'DENİZ'],
    ['TUR', 'BILGE IRMAK', 'BİLGE IRMAK'],
    ['TUR', 'YILMAZER', 'YILMAZER'],
    ['FRA', 'DENIS', 'DENIS'],
  ])('from a %s MRZ alone turn %s into %s, and are flagged', (nationality, mrzName, expected) => {
    const back = createBack({
      givenNames: createField(mrzName),
      nationality: createField(nationality),
    });

    expect(getDocument(createFront({ givenNames: undefined }), back)).toMatchObject({
      fields: { givenNames: expected },
      uncertainFields: ['givenNames'],
    });
  });

  test('regain a letter that the front lost, and are flagged', () => {
    const document = getDocument(
      createFront({ givenNames: createField('ÇAĞA ŞULE') }),
      createBack()
    );

    expect(document).toMatchObject({
      fields: { givenNames: 'ÇAĞLA ŞULE' },
      uncertainFields: ['givenNames'],
    });
  });

  test('regain a space that the front lost', () => {
    const document = getDocument(
      createFront({ givenNames: createField('ÇAĞLAŞULE') }),
      createBack()
    );

    expect(document.fields.givenNames).toBe('ÇAĞLA ŞULE');
  });

  test('stay whole when the MRZ truncates them', () => {
    const back = {
      ...createBack({ givenNames: createField('CAGLA SU') }),
      mrzLines: ['', '', 'ORNEK<<CAGLA<SU'],
    };

    expect(getDocument(createFront(), back)).toMatchObject({
      fields: { givenNames: 'ÇAĞLA ŞULE' },
      uncertainFields: [],
    });
  });

  test('are flagged when only the MRZ, which has no diacritics, gives them', () => {
    expect(getDocument(createFront({ surname: undefined }), createBack()).uncertainFields).toEqual([
      'surname',
    ]);
  });
});

describe('sides of different cards', () => {
  test('are detected for two people', () => {
    const back = createBack({ nationalId: createCheckedField('83742456908') });

    expect(reconcileSides(createFront(), back)).toEqual({ status: 'different_cards' });
  });

  test('are detected for a foreign front with a Turkish back', () => {
    const front: SideReading = { ...createFront(), kind: 'foreign_card', printedFields: {} };

    expect(reconcileSides(front, createBack())).toEqual({ status: 'different_cards' });
  });

  test('are not inferred from barely legible characters', () => {
    const back = createBack({
      documentNumber: createCheckedField('A58F69537', 0.1),
      expiryDate: createCheckedField('2035-09-16', 0.1),
    });

    expect(reconcileSides(createFront(), back).status).toBe('reconciled');
  });

  test("are detected for one person's old and new card", () => {
    const back = createBack({
      documentNumber: createCheckedField('A58F69537'),
      expiryDate: createCheckedField('2035-09-16'),
    });

    expect(reconcileSides(createFront(), back)).toEqual({ status: 'different_cards' });
  });
});

test('locates a field on the back when the front lacks it', () => {
  const { fieldLocations } = getDocument(createFront({ birthDate: undefined }), createBack());

  expect(fieldLocations).toMatchObject({ surname: { side: 'front' }, birthDate: { side: 'back' } });
});

describe('chip access values', () => {
  test('come from a back alone', () => {
    expect(getChipAccessValues(createBack())).toEqual({
      documentNumber: 'A12B34567',
      birthDate: '1990-01-15',
      expiryDate: '2031-01-01',
    });
  });

  test('are withheld when a check digit fails', () => {
    expect(
      getChipAccessValues(createBack({ birthDate: createField('1990-01-16') }))
    ).toBeUndefined();
  });
});
