import type { VerificationFields } from '@/api';
import { sampleIdentity, sampleRequest, sampleVerification } from '@/testing/verifications';

import {
  createDraftFromQueueItem,
  createDraftFromRecord,
  outdatesSignature,
  updateFields,
} from './draft';

const signedDraft = createDraftFromRecord(sampleVerification);

test.each<Partial<VerificationFields>>([
  { identity: { ...sampleIdentity, last_name: 'KAYA' } },
  { address: undefined },
  { occupation: 'Avukat' },
  { phone: '+905329998877' },
])('the change %j outdates the signature', (change) => {
  expect(outdatesSignature(signedDraft, updateFields(signedDraft, change))).toBe(true);
});

test('adding a phone that the form did not show keeps the signature', () => {
  expect(outdatesSignature(updateFields(signedDraft, { phone: undefined }), signedDraft)).toBe(
    false
  );
});

test('confirming the same identity keeps the signature', () => {
  const changed = updateFields(signedDraft, { identity: { ...sampleIdentity, typed_fields: [] } });

  expect(outdatesSignature(signedDraft, changed)).toBe(false);
});

test('a record rejected for its images is reopened without them', () => {
  const photo = { kind: 'card_front', sha256: 'abc', bytes: new Uint8Array() } as const;
  const request = {
    ...sampleRequest,
    fields: { ...sampleRequest.fields, images: { card_front: 'abc' } },
  };

  const draft = createDraftFromQueueItem(
    { formatVersion: 1, request, files: [photo], rejectionCode: 'id_images_not_allowed' },
    [photo]
  );

  expect([draft.files, draft.fields.images]).toEqual([[], {}]);
});
