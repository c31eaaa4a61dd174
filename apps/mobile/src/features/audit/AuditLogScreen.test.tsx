import { screen, waitFor } from '@testing-library/react-native';

import type { AuditEvent } from '@/api';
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
