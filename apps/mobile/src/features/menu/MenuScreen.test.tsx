import { act, screen } from '@testing-library/react-native';
import Lock from 'lucide-react-native/icons/lock';

import { setQueuedCount } from '@/api';
import { isManager, signOut } from '@/session';
import { managerProfile, renderApp, renderScreen, staffProfile } from '@/testing';

import { MenuScreen } from './MenuScreen';
import { MenuSection } from './MenuSection';

test('switches the language', async () => {
  const { user } = await renderApp({ url: '/menu' });

  await user.press(await screen.findByRole('button', { name: /Language/ }));
  await user.press(screen.getByRole('radio', { name: 'Türkçe' }));

  expect(await screen.findByRole('heading', { name: 'Menü' })).toBeOnTheScreen();
});

test('warns about unsent verifications before signing out', async () => {
  const { user } = await renderScreen(<MenuScreen />);
  act(() => setQueuedCount(2));

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText(/2 verifications have not been sent yet/)).toBeOnTheScreen();
});

test('signing out deletes the last shared file', async () => {
  const { adapters } = await renderApp({ url: '/menu' });
  await screen.findByRole('heading', { name: 'Menu' });
  expect(adapters.sharing.deleteSharedFiles).not.toHaveBeenCalled();

  await act(signOut);

  expect(adapters.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test.each([
  { profile: managerProfile, expectedRowCount: 1 },
  { profile: staffProfile, expectedRowCount: 0 },
])(
  'a manager-only section has $expectedRowCount rows for $profile.role',
  async ({ profile, expectedRowCount }) => {
    const entry = { icon: Lock, labelKey: 'common.edit', href: '/' } as const;

    await renderScreen(
      <MenuSection labelKey="menu.sections.management" entries={[entry]} isVisible={isManager} />,
      { profile }
    );

    expect(screen.queryAllByRole('button')).toHaveLength(expectedRowCount);
  }
);
