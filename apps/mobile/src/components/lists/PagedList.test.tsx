import { screen } from '@testing-library/react-native';
import Lock from 'lucide-react-native/icons/lock';

import { ApiError, usePagedQuery } from '@/api';
import { renderScreen, setOnline } from '@/testing';

import { Row } from '../rows/Row';
import { PagedList } from './PagedList';

const fetchPage = jest.fn<
  Promise<{ items: { id: string }[]; next_cursor?: string }>,
  [string | undefined]
>();

function NameList({ isFiltered = false }: { readonly isFiltered?: boolean }) {
  const query = usePagedQuery({ queryKey: ['names'], fetchPage: (cursor) => fetchPage(cursor) });
  return (
    <PagedList
      query={query}
      items={query.data}
      renderRow={({ id }) => <Row title={id} />}
      emptyState={{ icon: Lock, title: 'No names yet', message: 'Add one.' }}
      isFiltered={isFiltered}
    />
  );
}

beforeEach(() => {
  fetchPage.mockReset().mockResolvedValue({ items: [{ id: 'Ayşe' }] });
});

test('shows a skeleton while loading', async () => {
  fetchPage.mockReturnValue(new Promise(jest.fn()));

  await renderScreen(<NameList />);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test.each([
  [false, 'No names yet'],
  [true, 'No results'],
])('an empty list with isFiltered=%s shows "%s"', async (isFiltered, expected) => {
  fetchPage.mockResolvedValue({ items: [] });

  await renderScreen(<NameList isFiltered={isFiltered} />);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('loads the rows on Retry after an error', async () => {
  fetchPage.mockRejectedValueOnce(new ApiError('internal_error', { status: 500 }));
  const { user } = await renderScreen(<NameList />);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Ayşe')).toBeOnTheScreen();
});

test('waits for the connection and then loads', async () => {
  await renderScreen(<NameList />, { isOnline: false });
  await screen.findByText('Needs connection');

  await setOnline(true);

  expect(await screen.findByText('Ayşe')).toBeOnTheScreen();
});

test('keeps its rows when a refresh fails', async () => {
  await renderScreen(<NameList />);
  await screen.findByText('Ayşe');
  fetchPage.mockRejectedValue(new ApiError('network_error'));

  await setOnline(false);
  await setOnline(true);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Could not refresh/);
  expect(screen.getByText('Ayşe')).toBeOnTheScreen();
});

test('loads the next page when the end is visible', async () => {
  fetchPage.mockResolvedValueOnce({ items: [{ id: 'Mert' }], next_cursor: 'page-2' });

  await renderScreen(<NameList />);

  expect(await screen.findByText('Ayşe')).toBeOnTheScreen();
  expect(fetchPage.mock.calls).toEqual([[undefined], ['page-2']]);
});
