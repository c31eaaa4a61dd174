import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { mockApi, renderScreen, sampleSanctionsQuery } from '@/testing';

import { SearchScreen } from './SearchScreen';

async function searchName(name: string) {
  const view = await renderScreen(<SearchScreen />);
  await view.user.paste(screen.getByLabelText('Full name'), name);
  await view.user.press(screen.getByRole('button', { name: 'Search' }));
  return view;
}

test('a search opens its result', async () => {
  mockApi('post', '/sanctions/search', sampleSanctionsQuery);

  const { getUrl } = await searchName('Hüseyin Misali');

  await waitFor(() => expect(getUrl()).toContain('/sanctions/queries/query-1'));
});

test('only the terms of the selected segment are validated and sent', async () => {
  const requests = mockApi('post', '/sanctions/search', sampleSanctionsQuery);
  const { user } = await renderScreen(<SearchScreen />);
  await user.paste(screen.getByLabelText('Full name'), 'H');
  await user.press(screen.getByRole('radio', { name: 'Company' }));
  await user.paste(screen.getByLabelText('Registry or tax number'), ' 999001-5 ');

  await user.press(screen.getByRole('button', { name: 'Search' }));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ kind: 'company', terms: { registry_number: '999001-5' } })
  );
});

test('typed text survives a change of segment', async () => {
  const { user } = await renderScreen(<SearchScreen />);
  await user.paste(screen.getByLabelText('Full name'), 'Hüseyin');

  await user.press(screen.getByRole('radio', { name: 'Address' }));
  await user.press(screen.getByRole('radio', { name: 'Person' }));

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Hüseyin');
});

test.each([
  ['an empty', ' ', 'Enter a name or a number.'],
  ['a one-letter', 'Ş.', 'Enter at least two letters.'],
  ['an oversized', 'a'.repeat(201), 'Use at most 200 characters.'],
])('%s name gets a field error', async (_description, name, expected) => {
  await searchName(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('typing a number clears the error of the empty name', async () => {
  const { user } = await searchName(' ');
  await screen.findByText('Enter a name or a number.');

  await user.paste(screen.getByLabelText('National ID or passport number'), 'N0012345');

  await waitFor(() => expect(screen.queryByText('Enter a name or a number.')).toBeNull());
});

test('a failed search shows an error and opens no result', async () => {
  mockApi('post', '/sanctions/search', new ApiError('sanctions_unavailable', { status: 503 }));

  const { getUrl } = await searchName('Derya Bulut');

  expect(await screen.findByRole('alert')).toHaveTextContent(/nothing was searched/);
  expect(getUrl()).toBe('/subject');
});

test('searching needs a connection', async () => {
  await renderScreen(<SearchScreen />, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
