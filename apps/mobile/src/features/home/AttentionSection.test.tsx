import { screen } from '@testing-library/react-native';
import Lock from 'lucide-react-native/icons/lock';

import { renderScreen } from '@/testing';

import { AttentionSection } from './AttentionSection';

test("opens an item's screen", async () => {
  const item = { icon: Lock, tone: 'accent', title: '3 records to seal', href: '/menu' } as const;
  const { user, getUrl } = await renderScreen(<AttentionSection groups={[[item], undefined]} />);

  await user.press(screen.getByRole('button', { name: '3 records to seal' }));

  expect(getUrl()).toBe('/menu');
});

test('says that nothing is waiting once every feature has reported', async () => {
  await renderScreen(<AttentionSection groups={[[], []]} />);

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('claims nothing while a feature has not reported', async () => {
  await renderScreen(<AttentionSection groups={[[], undefined]} />);

  expect(screen.queryByText('All caught up')).toBeNull();
});
