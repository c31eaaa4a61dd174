import { ChipError, type ChipData, type Holder } from '@miyar/id-chip';
import { onlineManager } from '@tanstack/react-query';

import { api, hasErrorCode, type ChipCheck, type ChipEvidence, type Identity } from '@/api';
import { encodeBase64, isValidNationalId } from '@/format';

const CHECK_TIMEOUT_MS = 5000;

/** What is known about the chip of a record. */
export interface ChipResult {
  /** Absent once the server has the record. */
  readonly evidence?: ChipEvidence;
  /** Absent until the server has seen the evidence. */
  readonly check?: ChipCheck;
  /** A JPEG, or null if the card has none. Absent if it was not read on this screen. */
  readonly portrait?: Uint8Array | null;
}

export interface ChipCapture {
  readonly identity: Identity;
  readonly chip: ChipResult;
}

function convertHolder(holder: Holder): Identity {
  return {
    document_type: 'id_card',
    national_id: holder.nationalId,
    first_name: holder.givenNames,
    last_name: holder.surname,
    birth_date: holder.birthDate,
    doc_no: holder.documentNumber,
    doc_expiry: holder.expiryDate,
  };
}

function encodeEvidence({ files, challenge, signature }: ChipData): ChipEvidence {
  const encodeOptional = (bytes: Uint8Array | undefined) => bytes && encodeBase64(bytes);
  return {
    sod: encodeBase64(files.sod),
    dg1: encodeBase64(files.dg1),
    dg2: encodeOptional(files.dg2),
    dg11: encodeOptional(files.dg11),
    dg12: encodeOptional(files.dg12),
    dg15: encodeOptional(files.dg15),
    challenge: encodeBase64(challenge),
    signature: encodeOptional(signature),
  };
}

/** Returns undefined if the server cannot answer now. It checks the evidence again with the record. */
async function requestCheck(evidence: ChipEvidence): Promise<ChipCheck | undefined> {
  if (!onlineManager.isOnline()) return undefined;
  try {
    return await api.post('/chip/check', { body: evidence, timeoutMs: CHECK_TIMEOUT_MS });
  } catch (error) {
    if (hasErrorCode(error, 'chip_data_invalid')) throw error;
    return undefined;
  }
}

function selectJpeg(image: Uint8Array | undefined): Uint8Array | null {
  return image?.[0] === 0xff && image[1] === 0xd8 ? image : null;
}

export async function createCapture(
  data: ChipData,
  wasPortraitRequested: boolean
): Promise<ChipCapture> {
  if (!isValidNationalId(data.holder.nationalId))
    throw new ChipError('not_an_id_card', 'MRZ has no valid national ID');
  const evidence = encodeEvidence(data);
  return {
    identity: convertHolder(data.holder),
    chip: {
      evidence,
      check: await requestCheck(evidence),
      portrait: wasPortraitRequested ? selectJpeg(data.portrait) : undefined,
    },
  };
}
