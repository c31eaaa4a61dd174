import { screen, waitFor } from '@testing-library/react-native';

import type { Device } from '@/api';
import { mockApi, renderScreen } from '@/testing';

import { DeviceListScreen } from './DeviceListScreen';

const device: Device = {
  id: 'session-2',
  device_name: 'Pixel 9',
  user_name: 'Selin Demir',
  signed_in_at: '2027-01-07T09:00:00Z',
  last_seen_at: '2027-01-08T09:00:00Z',
  is_current: false,
};

test('revokes a device after a confirmation', async () => {
  mockApi('get', '/devices', { items: [device] });
  const requests = mockApi('delete', '/devices/{id}', undefined);
  const { user } = await renderScreen(<DeviceListScreen />);

  await user.press(await screen.findByRole('button', { name: 'Sign out Selin Demir on Pixel 9' }));
  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(requests[0]?.path).toEqual({ id: device.id }));
});

test('offers no revocation of this phone', async () => {
  mockApi('get', '/devices', { items: [{ ...device, is_current: true }] });

  await renderScreen(<DeviceListScreen />);

  await screen.findByText('This phone');
  expect(screen.queryByRole('button', { name: /^Sign out/ })).toBeNull();
});
