import { screen, waitFor } from '@testing-library/react-native';

import { ApiError, type AuditCheck, type AuditEvent } from '@/api';
import { getYearPeriod } from '@/format';
import { mockApi, renderScreen } from '@/testing';

import { AuditLogScreen } from './AuditLogScreen';

const viewEvent: AuditEvent = {
  id: '1',
  action: 'verification_viewed',
  category: 'view',
  subject_id: 'record-1',
  occurred_at: '2027-01-08T11:05:00Z',
  user_name: 'Selin Demir',
  branch_name: 'Kadıköy',
};

async function renderLog() {
  const requests = mockApi('get', '/audit-events', { items: [viewEvent], next_cursor: null });
  const view = await renderScreen(<AuditLogScreen />);
  await screen.findByText('14:05 · Selin Demir · Kadıköy');
  return { ...view, requests };
}

test('an event opens its record', async () => {
  const { user, getUrl } = await renderLog();

  await user.press(screen.getByRole('button', { name: /ID details viewed/ }));

  expect(getUrl()).toBe('/verifications/record-1');
});

test('the date filter sends its period', async () => {
  const { user, requests } = await renderLog();

  await user.press(screen.getByRole('button', { name: 'Date: All' }));
  await user.press(screen.getByRole('radio', { name: 'Last year' }));
  await user.press(screen.getByRole('button', { name: 'Apply' }));

  await waitFor(() => expect(requests.at(-1)?.query).toMatchObject(getYearPeriod(-1)));
});

test('an altered log is reported', async () => {
  mockApi('get', '/audit-events/check', { is_intact: false, event_count: 12 });
  const { user } = await renderLog();

  await user.press(screen.getByRole('button', { name: 'Verify' }));

  expect(await screen.findByText('The log has been altered')).toBeOnTheScreen();
});

async function startTwoPageCheck(lastPage: AuditCheck | ApiError | Promise<never>) {
  const progress = { verified_event_count: 30, next_cursor: 'page-2' };
  mockApi('get', '/audit-events/check', ({ query }) =>
    query.cursor === 'page-2' ? lastPage : { is_intact: false, event_count: 40, progress }
  );
  const { user } = await renderLog();
  await user.press(screen.getByRole('button', { name: 'Verify' }));
}

test('a long check shows its progress', async () => {
  await startTwoPageCheck(new Promise(() => undefined));

  expect(await screen.findByText('75% verified')).toBeOnTheScreen();
});

test('a log is intact after its last page', async () => {
  await startTwoPageCheck({ is_intact: true, event_count: 40 });

  expect(await screen.findByText('Entries verified: 40')).toBeOnTheScreen();
});

test('an interrupted check has no result', async () => {
  await startTwoPageCheck(new ApiError('network_error'));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('Signed log')).toBeOnTheScreen();
});
