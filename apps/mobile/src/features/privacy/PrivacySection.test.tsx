import { screen, waitFor } from '@testing-library/react-native';

import { managerProfile, mockApi, renderScreen, sampleVerification, staffProfile } from '@/testing';

import { PrivacySection } from './PrivacySection';

async function renderSection(isErasable: boolean, profile = managerProfile) {
  mockApi('get', '/verifications/{id}/retention', {
    retain_until: '2035-01-08',
    year_count: 8,
    is_erasable: isErasable,
  });
  const erasures = mockApi('post', '/verifications/{id}/erasure', undefined);
  const { pressButton } = await renderScreen(<PrivacySection verification={sampleVerification} />, {
    profile,
  });
  await screen.findByText(/08\.01\.2035/);
  return { erasures, pressButton };
}

test('a record within its retention period offers no erasure', async () => {
  await renderSection(false);

  expect(screen.queryByRole('button', { name: 'Erase record' })).toBeNull();
});

test('staff can neither export nor erase', async () => {
  await renderSection(true, staffProfile);

  expect(screen.queryByRole('button')).toBeNull();
});

test('a confirmed erasure is sent', async () => {
  const { erasures, pressButton } = await renderSection(true);

  await pressButton('Erase record');
  await pressButton('Erase');

  await waitFor(() => expect(erasures).toMatchObject([{ path: { id: sampleVerification.id } }]));
});

test('a cancelled erasure is not sent', async () => {
  const { erasures, pressButton } = await renderSection(true);

  await pressButton('Erase record');
  await pressButton('Cancel');

  expect(erasures).toEqual([]);
});
