import { screen, waitFor } from '@testing-library/react-native';

import type { ChipCheck } from '@/api';
import type { ChipResult } from '@/features/chipScan';
import {
  advanceTime,
  createTestNfc,
  createTestNfcSession,
  renderScreen,
  sampleIdentity,
  sampleRequest,
  sampleVerification,
  staffProfile,
} from '@/testing';

import {
  applyChipCapture,
  createDraft,
  createDraftFromQueueItem,
  createDraftFromRecord,
  type Draft,
} from './draft';
import { IdentityStep } from './IdentityStep';

const evidence = { sod: 'dw==', dg1: 'YQ==' };
const authentic: ChipCheck = { outcome: 'authentic', finding: 'verified' };
const cloned: ChipCheck = { outcome: 'failed', finding: 'chip_signature_invalid' };

function createChipDraft(chip: ChipResult, identity = sampleIdentity): Draft {
  return applyChipCapture(createDraft('branch'), { identity, chip: { evidence, ...chip } });
}

async function renderStep(draft: Draft, nfc = createTestNfc(createTestNfcSession())) {
  const onComplete = jest.fn<Promise<void>, [Draft]>().mockResolvedValue();
  const { pressButton } = await renderScreen(
    <IdentityStep
      draft={draft}
      navigation={{ step: 'identity' }}
      onCapture={jest.fn()}
      onComplete={onComplete}
    />,
    { adapters: { nfc }, profile: staffProfile }
  );
  await advanceTime(0);
  return { onComplete, pressButton };
}

test('a phone with NFC offers the chip', async () => {
  await renderStep(createDraft('branch'));

  expect(screen.getByRole('button', { name: 'Read the chip' })).toBeOnTheScreen();
});

test('a phone without NFC offers only the camera', async () => {
  await renderStep(createDraft('branch'), createTestNfc());

  expect(screen.queryByText(/chip/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Photograph the card' })).toBeOnTheScreen();
});

test('an identity from a chip has no inputs', async () => {
  await renderStep(createChipDraft({ check: authentic }));

  expect(screen.getByText(sampleIdentity.doc_no)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(sampleIdentity.doc_no)).toBeNull();
});

test.each<[string, ChipCheck | undefined]>([
  ['The chip is genuine', authentic],
  [
    'The data is genuine, but a copy is not ruled out',
    { outcome: 'presence_unproven', finding: 'challenge_not_issued' },
  ],
  [
    'The card’s issuer is not recognised',
    { outcome: 'unknown_issuer', finding: 'issuer_not_trusted' },
  ],
  ['The chip failed the check', cloned],
  ['Not checked yet', undefined],
])('shows the outcome "%s"', async (text, check) => {
  await renderStep(createChipDraft({ check }));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a card without a portrait is explained and can be used', async () => {
  await renderStep(createChipDraft({ check: authentic, portrait: null }));

  expect(screen.getByText('The chip has no photo to show')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('staff cannot continue with the chip of an expired card', async () => {
  await renderStep(
    createChipDraft({ check: authentic }, { ...sampleIdentity, doc_expiry: '2026-01-01' })
  );

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the chip of a stored record cannot be read again', async () => {
  await renderStep(createDraftFromRecord({ ...sampleVerification, chip: authentic }));

  expect(screen.queryByRole('button', { name: 'Read the card again' })).toBeNull();
});

test('a stored record that was photographed is not offered the chip', async () => {
  const { pressButton } = await renderStep(createDraftFromRecord(sampleVerification));

  await pressButton('Read the card again');

  expect(screen.queryByRole('button', { name: 'Read the chip' })).toBeNull();
});

test('typing the identity after a chip read drops the chip evidence', async () => {
  const { onComplete, pressButton } = await renderStep(createChipDraft({ check: authentic }));

  for (const name of ['Read the card again', 'Photograph the card', /^Type/, 'Next'])
    await pressButton(name);

  await waitFor(() =>
    expect(onComplete).toHaveBeenCalledWith(expect.objectContaining({ chip: undefined }))
  );
});

test('a queued record keeps its chip evidence when it is corrected', () => {
  const request = { ...sampleRequest, chip: evidence };

  expect(createDraftFromQueueItem({ formatVersion: 1, request, files: [] }, []).chip).toEqual({
    evidence,
  });
});
