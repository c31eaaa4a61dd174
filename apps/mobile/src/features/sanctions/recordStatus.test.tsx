import { screen } from '@testing-library/react-native';

import { renderScreen, sampleVerification, staffProfile } from '@/testing';

import { ScreeningNotice } from './recordStatus';

test('staff are told of a possible match but cannot review it', async () => {
  await renderScreen(
    <ScreeningNotice
      verification={{ ...sampleVerification, screening_status: 'possible_match' }}
    />,
    { profile: staffProfile }
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/Tell your manager/);
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

test('a confirmed match says not to proceed', async () => {
  await renderScreen(
    <ScreeningNotice
      verification={{ ...sampleVerification, screening_status: 'confirmed_match' }}
    />
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/Do not proceed/);
});
