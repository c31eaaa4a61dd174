import { screen } from '@testing-library/react-native';

import { ApiError, type KmtsQuery } from '@/api';
import type { Adapters } from '@/device/adapters';
import { createQrScanner, mockApi, renderScreen, setOnline } from '@/testing';

import { KmtsHistoryScreen } from './KmtsHistoryScreen';
import { KmtsScreen } from './KmtsScreen';

const consent = { kmts_consent_at: '2027-01-08T09:00:00Z' };
const label: KmtsQuery = {
  id: 'query-1',
  code: 'A1',
  product: 'Gram altın',
  purity: '995.0',
  weight_g: '10',
  refinery: 'Örnek Rafineri',
  activated: true,
  queried_at: '2027-01-08T11:12:00Z',
};

async function renderLookup(adapters: Partial<Adapters> = {}) {
  mockApi('get', '/kmts/consent', consent);
  const { user, pressButton } = await renderScreen(<KmtsScreen />, {
    adapters: { qrScanner: createQrScanner('A1'), ...adapters },
  });
  await screen.findByText('Check a bullion label');
  return { user, pressButton };
}

test('offers no lookup before the disclosure is accepted', async () => {
  mockApi('get', '/kmts/consent', {});

  await renderScreen(<KmtsScreen />);

  expect(await screen.findByText('KMTS disclosure')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan label' })).not.toBeOnTheScreen();
});

test('looks up a typed code without its surrounding spaces', async () => {
  const requests = mockApi('post', '/kmts/lookup', label);
  const { user, pressButton } = await renderLookup();

  await pressButton('Type code');
  await user.paste(screen.getByLabelText('Label code'), ' A1 ');
  await pressButton('Look up');

  await screen.findByText('Refinery');
  expect(requests[0]?.body).toEqual({ code: 'A1' });
});

test('shows the result of a code that the camera sees', async () => {
  mockApi('post', '/kmts/lookup', label);
  const { pressButton } = await renderLookup();

  await pressButton('Scan label');
  await pressButton('Camera frame');

  expect(await screen.findAllByText('10.00 g')).toHaveLength(2);
});

test('warns about a label that is not activated', async () => {
  mockApi('post', '/kmts/lookup', { ...label, activated: false });
  const { pressButton } = await renderLookup();

  await pressButton('From gallery');

  expect(await screen.findByRole('alert')).toHaveTextContent(/has not been activated/);
});

test('reports an unknown code as "Label not found"', async () => {
  mockApi('post', '/kmts/lookup', new ApiError('kmts_label_not_found', { status: 404 }));
  const { pressButton } = await renderLookup();

  await pressButton('From gallery');

  expect(await screen.findByText('Label not found')).toBeOnTheScreen();
});

test('offers the official site when the registry is unavailable', async () => {
  mockApi('post', '/kmts/lookup', new ApiError('kmts_unavailable', { status: 503 }));
  const { pressButton } = await renderLookup();

  await pressButton('From gallery');

  expect(await screen.findByText('Open the official site')).toBeOnTheScreen();
  expect(screen.queryByText('Label not found')).not.toBeOnTheScreen();
});

test.each([
  [[], /No QR code/],
  [['A1', 'A2'], /several QR codes/],
])('explains an image with the codes %j', async (payloads, expectedMessage) => {
  const { pressButton } = await renderLookup({ qrScanner: createQrScanner(...payloads) });

  await pressButton('From gallery');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('offers the settings when the camera is denied', async () => {
  const denyAccess = () => Promise.resolve(false);
  const { pressButton } = await renderLookup({
    cameraPermission: { request: denyAccess, isGranted: denyAccess },
  });

  await pressButton('Scan label');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('needs a connection', async () => {
  await renderLookup();

  await setOnline(false);

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type code' })).toBeDisabled();
});

test('opens a saved result from the history', async () => {
  mockApi('get', '/kmts/queries', { items: [label], next_cursor: null });
  const { user } = await renderScreen(<KmtsHistoryScreen />);

  await user.press(await screen.findByText('Gram altın · 10.00 g'));

  expect(screen.getByText('8 January 2027, 14:12')).toBeOnTheScreen();
});
