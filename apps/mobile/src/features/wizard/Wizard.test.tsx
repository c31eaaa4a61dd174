import { screen, waitFor } from '@testing-library/react-native';

import type { Profile, VerificationFields } from '@/api';
import {
  managerProfile,
  mockApi,
  renderScreen,
  sampleIdentity,
  sampleKycForm,
  sampleVerification,
  staffProfile,
} from '@/testing';

import { createDraftFromRecord, updateFields, type IdentifiedDraft } from './draft';
import type { Step } from './steps';
import { Wizard } from './Wizard';

const expiredIdentity = { ...sampleIdentity, doc_expiry: '2026-01-01' };

async function renderStep(
  step: Step,
  fields: Partial<VerificationFields> = {},
  profile: Profile = managerProfile
) {
  const onSave = jest.fn<Promise<void>, [IdentifiedDraft]>().mockResolvedValue();
  const draft = updateFields(
    createDraftFromRecord({ ...sampleVerification, phone_verified_at: undefined }),
    fields
  );
  const { user, pressButton, getUrl } = await renderScreen(
    <Wizard initialDraft={draft} initialStep={step} canSaveOffline onSave={onSave} />,
    { profile }
  );

  async function saveDraft() {
    await pressButton('Save');
    await waitFor(() => expect(onSave).toHaveBeenCalled());
    return onSave.mock.lastCall?.[0];
  }

  return { user, getUrl, pressButton, saveDraft };
}

beforeEach(() => {
  mockApi('get', '/kyc-form', sampleKycForm);
});

test('staff cannot continue with an expired card', async () => {
  await renderStep('identity', { identity: expiredIdentity }, staffProfile);

  expect(screen.getByRole('alert')).toHaveTextContent(/Only a manager can save/);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a manager can continue with an expired card', async () => {
  await renderStep('identity', { identity: expiredIdentity });

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('a missing national ID stops blocking Next once the document does not need one', async () => {
  const { user, pressButton } = await renderStep('identity', {
    identity: { ...sampleIdentity, national_id: undefined },
  });
  await pressButton('Next');

  await pressButton('Document: ID card');
  await user.press(screen.getByRole('radio', { name: 'Residence permit' }));

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('changing a signed value discards the signature after a confirmation', async () => {
  const { user, pressButton, saveDraft } = await renderStep('details');

  await user.paste(screen.getByLabelText('Occupation'), 'Avukat');
  await pressButton('Next');
  await pressButton('Change and discard');

  expect((await saveDraft())?.fields).toMatchObject({ occupation: 'Avukat', form: undefined });
});

test('the details of a returning customer are filled with one tap', async () => {
  const knownDetails = { address: 'Moda Cad. 1', occupation: 'Pilot', phone: '+905329998877' };
  mockApi('post', '/verifications/returning-customer', {
    known_details: {
      ...knownDetails,
      verification_id: 'earlier',
      created_at: '2026-05-01T10:00:00Z',
    },
  });
  const { pressButton, saveDraft } = await renderStep('details', {
    address: undefined,
    occupation: undefined,
    phone: undefined,
  });

  await pressButton('Use these details');
  await pressButton('Next');

  expect((await saveDraft())?.fields).toMatchObject(knownDetails);
});

test('Later keeps a typed number as unverified', async () => {
  const { user, pressButton, saveDraft } = await renderStep('phone', { phone: undefined });

  await user.paste(screen.getByLabelText('Mobile phone'), '0532 999 88 77');
  await pressButton('Later');

  expect(await saveDraft()).toMatchObject({
    isPhoneVerified: false,
    fields: { phone: '+905329998877' },
  });
});

test('the form cannot be submitted without acknowledging the privacy notice', async () => {
  const { pressButton } = await renderStep('form');

  await pressButton('Draw a stroke');
  await pressButton('I have signed, continue');

  expect(screen.getByText('Please complete the items marked in red.')).toBeOnTheScreen();
});

test('the form cannot be submitted with a cleared signature', async () => {
  const { user, pressButton } = await renderStep('form');
  await user.press(await screen.findByRole('checkbox'));
  await pressButton('Draw a stroke');

  await pressButton('Clear');
  await pressButton('I have signed, continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/Please sign/);
});

test('the signed form holds the answers and the fields that it did not show', async () => {
  mockApi('get', '/kyc-form', { ...sampleKycForm, asks_risk_questions: true });
  const { user, pressButton, saveDraft } = await renderStep('form', {
    phone: undefined,
    form: undefined,
  });

  for (const name of ['Another', 'Yes', 'Savings'])
    await user.press(await screen.findByRole('radio', { name }));
  await user.paste(screen.getByLabelText(/you act for/), 'Ali Kaya');
  await user.press(screen.getByRole('checkbox'));
  await pressButton('Draw a stroke');
  await pressButton('I have signed, continue');

  expect((await saveDraft())?.fields.form).toMatchObject({
    acts_for_third_party: true,
    third_party_name: 'Ali Kaya',
    is_pep: true,
    source_of_funds: 'savings',
    omitted_fields: ['phone'],
  });
});

test('Back asks before it discards the answers of an unsigned form', async () => {
  const { user, pressButton } = await renderStep('form');
  await user.press(await screen.findByRole('radio', { name: 'Another' }));

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('closing asks before it discards the draft', async () => {
  const { pressButton, getUrl } = await renderStep('details');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(getUrl()).toBe('/'));
});
