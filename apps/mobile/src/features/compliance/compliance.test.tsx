import { screen, waitFor } from '@testing-library/react-native';

import type { ContactIdentification } from '@/api';
import { mockApi, renderScreen, sampleIdentity, sampleVerification } from '@/testing';

import { IdentificationSections } from './IdentificationSections';
import { LegalSettingEditorScreen } from './LegalSettingEditorScreen';

const listItem = { ...sampleVerification, ...sampleIdentity };

async function renderCompany(overrides: Partial<ContactIdentification> = {}) {
  mockApi('get', '/contacts/{id}/identification', {
    kind: 'company',
    state: 'unverified',
    beneficial_owners: [],
    ...overrides,
  });
  return renderScreen(<IdentificationSections contactId="contact-1" />);
}

test('verifying a company asks the wizard to link the new record', async () => {
  const { pressButton, getUrl } = await renderCompany();

  await pressButton('Verify now');

  expect(getUrl()).toMatch(/^\/verifications\/new\?.*linkedContactId=contact-1/);
});

test('an incomplete record is completed instead of starting a new one', async () => {
  const { pressButton, getUrl } = await renderCompany({
    state: 'incomplete',
    verification: { ...listItem, missing: ['phone'] },
  });

  await pressButton('Verify now');

  expect(getUrl()).toBe('/verifications/verification-1/edit?item=phone');
});

test('an existing record can be chosen as the representative', async () => {
  mockApi('get', '/verifications', { items: [listItem], next_cursor: null });
  const requests = mockApi('put', '/contacts/{id}/identification', undefined);
  const { user, pressButton } = await renderCompany();

  await pressButton('Choose an existing record');
  await user.press(await screen.findByRole('radio', { name: /Gülşah/ }));

  expect(requests).toMatchObject([{ body: { verification_id: 'verification-1' } }]);
});

test('a beneficial owner is saved with a share typed in Turkish notation', async () => {
  const requests = mockApi('post', '/contacts/{id}/beneficial-owners', undefined);
  const { user, pressButton } = await renderCompany();

  await pressButton('Add a beneficial owner');
  await user.paste(screen.getByLabelText('Full name'), 'Ali Kaya');
  await user.paste(screen.getByLabelText('Share'), '33,5');
  await pressButton('Save');

  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { name: 'Ali Kaya', share_percent: '33.5' } }])
  );
});

test('a rate typed as a percentage is saved as a fraction', async () => {
  const requests = mockApi('put', '/legal-settings/{name}/{effective_from}', undefined);
  const { user } = await renderScreen(<LegalSettingEditorScreen />, {
    params: { name: 'vat_rate' },
  });

  await user.paste(screen.getByLabelText('New value'), '22');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests).toMatchObject([{ body: { value: '0.22' } }]));
});
