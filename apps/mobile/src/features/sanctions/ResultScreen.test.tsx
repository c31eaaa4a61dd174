import { screen } from '@testing-library/react-native';

import { ApiError, type SanctionsQuery } from '@/api';
import { mockApi, renderScreen, sampleListStatus, sampleSanctionsQuery } from '@/testing';

import { ResultScreen } from './ResultScreen';

const noMatch = { ...sampleSanctionsQuery, hit_count: 0, hits: [] };

function renderResult(reply: SanctionsQuery | ApiError) {
  mockApi('get', '/sanctions/queries/{id}', reply);
  return renderScreen(<ResultScreen />, { params: { id: 'query-1' } });
}

test('a hit shows its score, list, reason and matched alias', async () => {
  await renderResult(sampleSanctionsQuery);

  expect(await screen.findByRole('button', { name: /MITHALI/ })).toHaveTextContent(
    /97%.*OFAC · Other spelling Matched: MISALI, Hossein/
  );
});

test('a hit opens the details of its entry', async () => {
  const { user } = await renderResult(sampleSanctionsQuery);

  await user.press(await screen.findByRole('button', { name: /MITHALI/ }));

  expect(await screen.findByText('04.03.1971 1972–1974')).toBeOnTheScreen();
});

test('"No match" names each list with its date', async () => {
  await renderResult(noMatch);

  expect(await screen.findByText('No match')).toBeOnTheScreen();
  expect(screen.getByText('MASAK')).toBeOnTheScreen();
  expect(screen.getByText('07.01.2027')).toBeOnTheScreen();
});

test('a stale list is named in a warning', async () => {
  await renderResult({ ...noMatch, lists: [{ ...sampleListStatus, is_stale: true }] });

  expect(await screen.findByRole('alert')).toHaveTextContent(/over three days: MASAK/);
});

test('the absence of the MASAK list is a warning', async () => {
  await renderResult({ ...noMatch, lists: [{ ...sampleListStatus, list: 'ofac' }] });

  expect(await screen.findByRole('alert')).toHaveTextContent(/MASAK list is not loaded/);
});

test('a name in Arabic script gets a warning', async () => {
  await renderResult({ ...noMatch, terms: { name: 'حسين مثالي' } });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Latin letters/);
});

test('omitted hits are announced', async () => {
  await renderResult({ ...sampleSanctionsQuery, hit_count: 40 });

  expect(await screen.findByText(/Only the closest/)).toBeOnTheScreen();
});

test('an error is never shown as no match', async () => {
  await renderResult(new ApiError('service_unavailable', { status: 503 }));

  expect(await screen.findByText('Could not load')).toBeOnTheScreen();
  expect(screen.queryByText('No match')).toBeNull();
});
