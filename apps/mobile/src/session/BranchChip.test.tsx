import { screen } from '@testing-library/react-native';

import { renderScreen, staffProfile } from '@/testing';

import { selectBranch } from './branch';
import { BranchChip } from './BranchChip';

test('switches the branch', async () => {
  const { user } = await renderScreen(<BranchChip />);

  await user.press(screen.getByRole('button', { name: 'Branch: Kapalıçarşı' }));
  await user.press(screen.getByRole('radio', { name: 'Kadıköy' }));

  expect(screen.getByRole('button', { name: 'Branch: Kadıköy' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('shows the first branch when access to the selected one is gone', async () => {
  selectBranch('removed-branch');

  await renderScreen(<BranchChip />);

  expect(screen.getByRole('button', { name: 'Branch: Kapalıçarşı' })).toBeOnTheScreen();
});

test('is hidden for a user with one branch', async () => {
  await renderScreen(<BranchChip />, { profile: staffProfile });

  expect(screen.queryByRole('button')).toBeNull();
});
