import { screen, waitFor, within } from '@testing-library/react-native';

import type { Verification } from '@/api';
import { managerProfile, mockApi, renderScreen, sampleVerification, staffProfile } from '@/testing';

import { VerificationDetailScreen } from './VerificationDetailScreen';

const sealCheck = {
  sealed_by_name: 'Kemal Aydın',
  sealed_at: '2027-01-08T11:20:00Z',
  signature_valid: true,
  record_intact: true,
};

async function renderDetail(overrides: Partial<Verification> = {}, profile = managerProfile) {
  mockApi('get', '/verifications/{id}', { ...sampleVerification, ...overrides });
  const view = await renderScreen(<VerificationDetailScreen />, {
    profile,
    params: { id: sampleVerification.id },
  });
  await screen.findByText('Gülşah Çetinkaya');
  return view;
}

test('staff are not offered sealing', async () => {
  await renderDetail({}, staffProfile);

  expect(screen.queryByRole('button', { name: 'Seal' })).toBeNull();
});

test('staff are not offered deletion', async () => {
  const { pressButton } = await renderDetail({}, staffProfile);

  await pressButton('More');

  expect(screen.queryByText('Delete record')).toBeNull();
});

test('the seal confirmation names a missing address', async () => {
  const { pressButton } = await renderDetail({ missing: ['address'] });

  await pressButton('Seal');

  expect(screen.getByLabelText('Seal this record?')).toHaveTextContent(/Missing: address/);
});

test('sealing sends the version that the manager saw', async () => {
  const requests = mockApi('post', '/verifications/{id}/seal', {
    ...sampleVerification,
    status: 'sealed',
  });
  const { user, pressButton } = await renderDetail({ version: 3 });

  await pressButton('Seal');
  await user.press(
    within(screen.getByLabelText('Seal this record?')).getByRole('button', { name: 'Seal' })
  );

  await waitFor(() => expect(requests).toMatchObject([{ body: { expected_version: 3 } }]));
});

test('an altered sealed record is reported', async () => {
  mockApi('get', '/verifications/{id}/seal', { ...sealCheck, record_intact: false });

  await renderDetail({ status: 'sealed' });

  expect(await screen.findByText('The record does not match its seal')).toBeOnTheScreen();
});

test('the seal section collapses', async () => {
  mockApi('get', '/verifications/{id}/seal', sealCheck);
  const { pressButton } = await renderDetail({ status: 'sealed' });
  await screen.findByText('Signature valid');

  await pressButton(/Record sealed/);

  expect(screen.queryByText('Signature valid')).toBeNull();
});

test('the national ID is masked until it is tapped', async () => {
  const { pressButton } = await renderDetail();
  expect(screen.queryByText('10000000146')).toBeNull();

  await pressButton('Show the national ID');

  expect(screen.getByText('10000000146')).toBeOnTheScreen();
});

test('a confirmed deletion leaves the screen', async () => {
  mockApi('delete', '/verifications/{id}', undefined);
  const { pressButton, getUrl } = await renderDetail();

  await pressButton('More');
  await pressButton('Delete record');
  await pressButton('Delete');

  await waitFor(() => expect(getUrl()).toBe('/'));
});
