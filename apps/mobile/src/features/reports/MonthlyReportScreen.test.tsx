import { screen, waitFor } from '@testing-library/react-native';

import type { MonthlyTotal } from '@/api';
import { getMonthPeriod } from '@/format';
import { mainBranch, mockApi, renderScreen } from '@/testing';

import { MonthlyReportScreen } from './MonthlyReportScreen';

const purchases: MonthlyTotal = {
  branch_id: mainBranch.id,
  branch_name: mainBranch.name,
  document_count: 1,
  grams: '20',
  amount: '100.10',
  tax_base: '0',
  vat_amount: '0',
  withholding_amount: '0',
};

test('the sales total leaves out purchases', async () => {
  mockApi('get', '/monthly-reports/{month}', {
    totals: [
      { ...purchases, tax_treatment: 'special_base' },
      { ...purchases, tax_treatment: 'exempt' },
      purchases,
    ],
  });

  await renderScreen(<MonthlyReportScreen />);

  expect(await screen.findByText('₺200.20')).toBeOnTheScreen();
});

test('the selected month is sent to the accountant', async () => {
  const month = getMonthPeriod(-1).start_date.slice(0, 7);
  const requests = mockApi('post', '/monthly-reports/{month}/email', undefined);
  const { user } = await renderScreen(<MonthlyReportScreen />);

  await user.press(screen.getByRole('button', { name: 'Previous month' }));
  await user.press(screen.getByRole('button', { name: 'E-mail' }));
  await user.paste(screen.getByLabelText('Accountant’s e-mail address'), 'musavir@example.com');
  await user.press(screen.getByRole('button', { name: 'Send report' }));

  await waitFor(() =>
    expect(requests).toMatchObject([{ path: { month }, body: { email: 'musavir@example.com' } }])
  );
});
