import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { mockApi, renderScreen } from '@/testing';

import { MysoftAccountScreen } from './MysoftAccountScreen';
import { MysoftCard } from './MysoftCard';

async function submitAccessKey() {
  const { user, getUrl } = await renderScreen(<MysoftAccountScreen />);
  await user.paste(screen.getByLabelText('Client ID'), 'shop');
  await user.paste(screen.getByLabelText('Client secret'), 'secret');
  await user.press(screen.getByRole('button', { name: /connect/i }));
  return getUrl;
}

test('an accepted key closes the form', async () => {
  mockApi('put', '/integrations/einvoice', { einvoice_integrator: 'mysoft' });

  const getUrl = await submitAccessKey();

  await waitFor(() => expect(getUrl()).toBe('/'));
});

test('a rejected key shows the cause', async () => {
  mockApi('put', '/integrations/einvoice', new ApiError('integrator_credentials_rejected'));

  await submitAccessKey();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Mysoft did not accept the access key.'
  );
});

test('the card names the connected company', async () => {
  mockApi('get', '/integrations/einvoice', {
    einvoice_integrator: 'mysoft',
    company_name: 'Örnek Kuyumculuk',
    connected_at: '2027-01-08T09:00:00Z',
  });

  await renderScreen(<MysoftCard />);

  expect(await screen.findByText('Örnek Kuyumculuk')).toBeVisible();
});
