import { parseTemplate, type Template } from '../recognition/template';
import type { FieldName } from '../types';

export interface RowFormat {
  /** Templates for the start of the row: the Turkish document's first, then the general one. */
  templates: Template[];
  fieldNames: FieldName[];
}

/** A machine-readable zone (MRZ) layout of ICAO Doc 9303. */
export interface MrzFormat {
  name: 'TD1' | 'TD3';
  rowLength: number;
  rows: RowFormat[];
}

export const TD1: MrzFormat = {
  name: 'TD1',
  rowLength: 30,
  rows: [
    {
      templates: ['I<TURa99a999999<99999999999', 'annnnxxxxxxxxxc'].map(parseTemplate),
      fieldNames: ['documentNumber', 'nationalId'],
    },
    {
      templates: ['9999999s9999999TUR', 'cccccc9s9999999nnn'].map(parseTemplate),
      fieldNames: ['birthDate', 'expiryDate'],
    },
    { templates: ['a'].map(parseTemplate), fieldNames: ['surname', 'givenNames'] },
  ],
};

export const TD3: MrzFormat = {
  name: 'TD3',
  rowLength: 44,
  rows: [
    { templates: ['P<TURa', 'annnna'].map(parseTemplate), fieldNames: ['surname', 'givenNames'] },
    {
      templates: ['a999999999TUR9999999s999999999999999999', 'xxxxxxxxx9nnncccccc9s9999999'].map(
        parseTemplate
      ),
      fieldNames: ['documentNumber', 'birthDate', 'expiryDate', 'nationalId'],
    },
  ],
};

export function isNameRow({ fieldNames }: RowFormat): boolean {
  return fieldNames.includes('surname');
}

/** The row of the dates ends with the composite check digit. */
export function endsWithCheckDigit({ fieldNames }: RowFormat): boolean {
  return fieldNames.includes('birthDate');
}
