import path from 'node:path';

import {
  type CaptureProblem,
  type DocumentFields,
  type DocumentReader,
  type FieldName,
  hasBackSide,
  reconcileSides,
  type SideResult,
} from '../src';
import { REQUIRED_FIELDS } from '../src/fields';
import { decodeImage } from './nodeAdapters';

export interface CardResult {
  fields: DocumentFields & { mrz?: string[] };
  uncertainFields: readonly FieldName[];
  problem?: CaptureProblem | 'different_cards';
}

/**
 * Reads a document from its image files. If one side is rejected, the other still gives its fields.
 */
export async function readCard(
  reader: DocumentReader,
  directory: string,
  fileNames: { front: string; back?: string }
): Promise<CardResult> {
  const decodeFile = (fileName: string) => decodeImage(path.join(directory, fileName));
  const front = await reader.readSide(await decodeFile(fileNames.front), 'front');
  const results: SideResult[] = [front];
  if (
    fileNames.back !== undefined &&
    (front.status === 'rejected' || hasBackSide(front.reading.kind))
  ) {
    results.push(await reader.readSide(await decodeFile(fileNames.back), 'back'));
  }

  const problem = results.find((result) => result.status === 'rejected')?.problem;
  const [first, second] = results.filter((result) => result.status === 'read');
  const outcome = first && reconcileSides(first.reading, second?.reading);
  if (outcome?.status !== 'reconciled') {
    return {
      fields: {},
      uncertainFields: REQUIRED_FIELDS.id_card,
      problem: outcome?.status ?? problem,
    };
  }
  const { fields, mrzLines, uncertainFields } = outcome.document;
  return { fields: { ...fields, mrz: mrzLines }, uncertainFields, problem };
}
