import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { managerProfile, mockApi, renderScreen, secondBranch, staffProfile } from '@/testing';

import { EditBranchScreen, NewBranchScreen } from './BranchEditor';
import { OrganisationScreen } from './OrganisationScreen';
import { SetupList } from './SetupList';

const newOrganisation = { ...managerProfile.organisation, is_setup_pending: true };

test('saves a tax number that was typed with spaces', async () => {
  const requests = mockApi('put', '/organisation', managerProfile.organisation);
  const { user } = await renderScreen(<OrganisationScreen />);

  await user.paste(screen.getByLabelText('Tax number or national ID'), '454 053 6920');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests[0]?.body.tax_id).toBe('4540536920'));
});

test('says that lodging keeps no card images', async () => {
  const { user } = await renderScreen(<OrganisationScreen />);

  await user.press(screen.getByRole('button', { name: /^Sector/ }));
  await user.press(screen.getByRole('radio', { name: 'Hotel and lodging' }));

  expect(screen.getByText(/keep no ID card image/)).toBeOnTheScreen();
});

test('renames a branch', async () => {
  const requests = mockApi('put', '/branches/{id}', secondBranch);
  const { user } = await renderScreen(<EditBranchScreen />, { params: { id: secondBranch.id } });

  await user.paste(screen.getByLabelText('Branch name'), 'Moda');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests).toMatchObject([{ path: { id: secondBranch.id }, body: { name: 'Moda' } }])
  );
});

test('retries a new branch with the same ID', async () => {
  const requests = mockApi('post', '/branches', new ApiError('network_error'));
  const { user } = await renderScreen(<NewBranchScreen />);
  await user.paste(screen.getByLabelText('Branch name'), 'Moda');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('alert');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1]?.body).toEqual(requests[0]?.body);
});

test('counts the finished set-up steps', async () => {
  await renderScreen(<SetupList />, {
    profile: { ...managerProfile, organisation: newOrganisation },
  });

  expect(screen.getByText('1 of 4 steps done')).toBeOnTheScreen();
});

test.each([
  {
    viewer: 'staff of a new business',
    profile: { ...staffProfile, organisation: newOrganisation },
  },
  { viewer: 'the manager of an established business', profile: managerProfile },
])('shows no set-up list to $viewer', async ({ profile }) => {
  await renderScreen(<SetupList />, { profile });

  expect(screen.queryByText(/steps done/)).toBeNull();
});
