import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError, invalidateResources, type User } from '@/api';
import {
  advanceTime,
  mainBranch,
  managerProfile,
  mockApi,
  renderScreen,
  secondBranch,
} from '@/testing';

import { EditUserScreen } from './EditUserScreen';
import { NewUserScreen } from './NewUserScreen';
import { UserListScreen } from './UserListScreen';

const staffUser: User = {
  id: 'user-2',
  version: 4,
  is_active: true,
  fields: {
    name: 'Selin Işık',
    phone: '+905320000002',
    role: 'staff',
    branch_ids: [mainBranch.id],
  },
};
const ownUser: User = {
  ...staffUser,
  id: managerProfile.id,
  fields: { ...staffUser.fields, name: managerProfile.name, role: 'manager' },
};

async function fillNewUser() {
  const { user } = await renderScreen(<NewUserScreen />);
  await user.paste(screen.getByLabelText('Full name'), 'Deniz Koç');
  await user.paste(screen.getByLabelText('Mobile phone'), '0555 111 22 33');
  return user;
}

async function openEditor(editedUser: User) {
  mockApi('get', '/users', { items: [editedUser] });
  const { user } = await renderScreen(<EditUserScreen />, { params: { id: editedUser.id } });
  await screen.findByLabelText('Full name');
  return user;
}

test('finds a user by a name typed without Turkish letters', async () => {
  mockApi('get', '/users', { items: [ownUser, staffUser] });
  const { user } = await renderScreen(<UserListScreen />);

  await user.paste(screen.getByPlaceholderText('Search by name'), 'isik');
  await advanceTime(1000);

  expect(screen.getByText('Selin Işık')).toBeOnTheScreen();
  expect(screen.queryByText(managerProfile.name)).toBeNull();
});

test('creates a user with the chosen role and branches', async () => {
  const requests = mockApi('post', '/users', staffUser);
  const user = await fillNewUser();

  await user.press(screen.getByRole('radio', { name: 'Manager' }));
  await user.press(screen.getByRole('checkbox', { name: secondBranch.name }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body.fields).toEqual({
      name: 'Deniz Koç',
      phone: '+905551112233',
      role: 'manager',
      branch_ids: [mainBranch.id, secondBranch.id],
    })
  );
});

test('requires a branch', async () => {
  const user = await fillNewUser();

  await user.press(screen.getByRole('checkbox', { name: mainBranch.name }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one branch.');
});

test('explains a number that another user has', async () => {
  mockApi(
    'post',
    '/users',
    new ApiError('validation_failed', { errors: [{ field: 'fields.phone', code: 'phone_in_use' }] })
  );
  const user = await fillNewUser();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/belongs to another Miyar user/);
});

test('hides the branch list from a manager with one branch', async () => {
  await renderScreen(<NewUserScreen />, { profile: { ...managerProfile, branches: [mainBranch] } });

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('deactivates a user after a confirmation', async () => {
  const requests = mockApi('put', '/users/{id}', { ...staffUser, is_active: false });
  const user = await openEditor(staffUser);

  await user.press(screen.getByRole('button', { name: 'Deactivate user' }));
  await user.press(screen.getByRole('button', { name: 'Deactivate' }));

  await screen.findByRole('button', { name: 'Reactivate' });
  expect(requests[0]?.body).toEqual({
    expected_version: 4,
    fields: staffUser.fields,
    is_active: false,
  });
});

test('reactivates a deactivated user', async () => {
  const requests = mockApi('put', '/users/{id}', staffUser);
  const user = await openEditor({ ...staffUser, is_active: false });

  await user.press(screen.getByRole('button', { name: 'Reactivate' }));

  await waitFor(() => expect(requests[0]?.body.is_active).toBe(true));
});

test('sends the version that was opened, after a live update', async () => {
  const requests = mockApi('put', '/users/{id}', staffUser);
  const user = await openEditor(staffUser);
  mockApi('get', '/users', { items: [{ ...staffUser, version: 5 }] });
  act(() => invalidateResources('users'));
  await advanceTime(0);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests[0]?.body.expected_version).toBe(4));
});

test('explains why the last manager cannot become staff', async () => {
  mockApi('put', '/users/{id}', new ApiError('last_manager', { status: 409 }));
  const user = await openEditor(ownUser);

  await user.press(screen.getByRole('radio', { name: 'Staff' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /one manager needs access to all branches/
  );
});
