import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { renderScreen } from '@/testing';

import { Text } from '../content/Text';
import { QueryView } from './QueryView';

function renderFailedRefetch(error: ApiError) {
  const query = { data: 'Ayşe', error, fetchStatus: 'idle', refetch: jest.fn() } as const;
  return renderScreen(<QueryView query={query}>{(name) => <Text>{name}</Text>}</QueryView>);
}

test('keeps loaded data when the server is unreachable', async () => {
  await renderFailedRefetch(new ApiError('network_error'));

  expect(screen.getByText('Ayşe')).toBeOnTheScreen();
});

test('replaces loaded data when the server reports that it is gone', async () => {
  await renderFailedRefetch(new ApiError('not_found', { status: 404 }));

  expect(screen.queryByText('Ayşe')).toBeNull();
  expect(screen.getByText(/was not found/)).toBeOnTheScreen();
});

test.each([
  ['not_found', 404],
  ['manager_required', 403],
] as const)('offers to go back after %s', async (code, status) => {
  await renderFailedRefetch(new ApiError(code, { status }));

  expect(screen.getByRole('button')).toHaveAccessibleName('Go back');
});
