import { screen } from '@testing-library/react-native';

import { mockApi, renderScreen, sampleVerification } from '@/testing';

import { ScreeningSection } from './ScreeningSection';

test('an unscreened record is not shown as having no match', async () => {
  mockApi('get', '/verifications/{id}/screening', {
    version: 1,
    status: 'not_screened',
    lists: [],
    matches: [],
  });

  await renderScreen(<ScreeningSection verification={sampleVerification} />);

  expect(await screen.findByText('Not screened')).toBeOnTheScreen();
  expect(screen.queryByText('No match')).toBeNull();
});
