import { randomUUID } from 'expo-crypto';

import type { FileKind, Identity, SkippableField, Verification, VerificationFields } from '@/api';
import type { ChipCapture, ChipResult } from '@/features/chipScan';
import type { LocalFile, QueueItem } from '@/features/sync';

export const SKIPPABLE_FIELDS: readonly SkippableField[] = ['address', 'occupation', 'phone'];

/** A record while the wizard is open. It exists only in memory, so leaving discards its images too. */
export interface Draft {
  readonly id: string;
  readonly branchId: string;
  readonly capturedAt: string;
  readonly fields: Partial<VerificationFields>;
  /** The images that `fields` refers to and the server does not have yet. */
  readonly files: readonly LocalFile[];
  readonly isPhoneVerified: boolean;
  readonly phoneProof?: string;
  /** Present when the identity was read from a chip, which makes it read-only. */
  readonly chip?: ChipResult;
  /** True once the server has the record. It accepts a chip only with a new one. */
  readonly isStored?: boolean;
}

/** A draft after the first step. */
export interface IdentifiedDraft extends Draft {
  readonly fields: VerificationFields;
}

export interface ChipDraft extends IdentifiedDraft {
  readonly chip: ChipResult;
}

export function hasIdentity(draft: Draft): draft is IdentifiedDraft {
  return draft.fields.identity !== undefined;
}

export function hasChip(draft: Draft): draft is ChipDraft {
  return hasIdentity(draft) && draft.chip !== undefined;
}

export function createDraft(branchId: string): Draft {
  return {
    id: randomUUID(),
    branchId,
    capturedAt: new Date().toISOString(),
    fields: {},
    files: [],
    isPhoneVerified: false,
  };
}

export function createDraftFromRecord(record: Verification): Draft {
  return {
    id: record.id,
    branchId: record.branch_id,
    capturedAt: record.created_at,
    fields: record.fields,
    files: [],
    isPhoneVerified: record.phone_verified_at !== undefined,
    chip: record.chip && { check: record.chip },
    isStored: true,
  };
}

export function createDraftFromQueueItem(
  { request, rejectionCode }: QueueItem,
  files: readonly LocalFile[]
): Draft {
  const phoneProof = rejectionCode === 'phone_proof_invalid' ? undefined : request.phone_proof;
  const draft: Draft = {
    id: request.id,
    branchId: request.branch_id,
    capturedAt: request.captured_at,
    fields: request.fields,
    files,
    isPhoneVerified: phoneProof !== undefined,
    phoneProof,
    chip: request.chip && { evidence: request.chip },
  };
  return rejectionCode === 'id_images_not_allowed' ? replaceImages(draft, []) : draft;
}

export function updateFields(draft: Draft, fields: Partial<VerificationFields>): Draft {
  return { ...draft, fields: { ...draft.fields, ...fields } };
}

export function omitFile(files: readonly LocalFile[], kind: FileKind): LocalFile[] {
  return files.filter((file) => file.kind !== kind);
}

/** Replaces the document's photos and portrait. */
export function replaceImages(draft: Draft, images: readonly LocalFile[]): Draft {
  return {
    ...updateFields(draft, {
      images: Object.fromEntries(images.map(({ kind, sha256 }) => [kind, sha256])),
    }),
    files: [...draft.files.filter(({ kind }) => kind === 'signature'), ...images],
  };
}

/** Drops earlier photos. The server takes the portrait from the chip's files. */
export function applyChipCapture(draft: Draft, { identity, chip }: ChipCapture): Draft {
  return {
    ...updateFields(replaceImages(draft, []), { identity }),
    chip,
    capturedAt: new Date().toISOString(),
  };
}

export function discardSignature(draft: Draft): Draft {
  return { ...updateFields(draft, { form: undefined }), files: omitFile(draft.files, 'signature') };
}

function isSameIdentity(a: Identity | undefined, b: Identity | undefined): boolean {
  const names = Object.keys({ ...a, ...b }) as (keyof Identity)[];
  return names.every((name) => name === 'typed_fields' || a?.[name] === b?.[name]);
}

/** Reports whether `changed` keeps a signature although it alters a value that the form showed. */
export function outdatesSignature({ fields: signed }: Draft, { fields: changed }: Draft): boolean {
  if (!signed.form || signed.form !== changed.form) return false;
  const omittedFields = signed.form.omitted_fields ?? [];
  const shownFields = SKIPPABLE_FIELDS.filter(
    (name) => signed[name] !== undefined && !omittedFields.includes(name)
  );
  return (
    !isSameIdentity(signed.identity, changed.identity) ||
    shownFields.some((name) => signed[name] !== changed[name])
  );
}
