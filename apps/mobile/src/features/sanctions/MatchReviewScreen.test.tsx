import { screen, waitFor } from '@testing-library/react-native';

import { ApiError, type ScreeningMatch } from '@/api';
import { mockApi, renderScreen, sampleMatch, sampleScreening, sampleVerification } from '@/testing';

import { MatchReviewScreen } from './MatchReviewScreen';

const DECISIONS_PATH = '/verifications/{id}/screening/decisions';

const decidedMatch: ScreeningMatch = {
  ...sampleMatch,
  decisions: [
    {
      outcome: 'confirmed',
      note: 'Same passport',
      decided_by_name: 'Murat Şen',
      decided_at: '2027-01-08T12:00:00Z',
    },
  ],
};

function mockMatches(matches: ScreeningMatch[]) {
  mockApi('get', '/verifications/{id}/screening', { ...sampleScreening, matches });
}

async function renderReview(matches: ScreeningMatch[], params: { matchId?: string } = {}) {
  mockApi('get', '/verifications/{id}', sampleVerification);
  mockMatches(matches);
  const { user } = await renderScreen(<MatchReviewScreen />, {
    params: { id: sampleVerification.id, ...params },
  });

  async function dismissMatch(note: string) {
    await user.press(await screen.findByRole('radio', { name: /Different person/ }));
    await user.paste(screen.getByLabelText('Note'), note);
    await user.press(screen.getByRole('button', { name: 'Save decision' }));
  }
  return { user, dismissMatch };
}

test('a decision applies to the first undecided match', async () => {
  const requests = mockApi('post', DECISIONS_PATH, sampleScreening);
  const { dismissMatch } = await renderReview([decidedMatch, { ...sampleMatch, id: 'match-2' }]);

  await dismissMatch('Born in Bursa');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      match_id: 'match-2',
      expected_version: 2,
      outcome: 'dismissed',
      note: 'Born in Bursa',
    })
  );
});

test('a decision needs a note', async () => {
  const { dismissMatch } = await renderReview([sampleMatch]);

  await dismissMatch(' ');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('no outcome is preselected', async () => {
  const { user } = await renderReview([sampleMatch]);

  await user.press(await screen.findByRole('button', { name: 'Save decision' }));

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
});

test("a conflict shows the other manager's decision and keeps the note", async () => {
  mockApi('post', DECISIONS_PATH, () => {
    mockMatches([decidedMatch]);
    return new ApiError('version_conflict', { status: 409 });
  });
  const { dismissMatch } = await renderReview([sampleMatch]);

  await dismissMatch('Born in Bursa');

  expect(await screen.findByText('Same passport')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Born in Bursa');
});

test('an inactive match is read-only', async () => {
  await renderReview([{ ...decidedMatch, is_active: false }], { matchId: decidedMatch.id });

  expect(await screen.findByText('No longer applies')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save decision' })).toBeNull();
});

test('a record with only decided matches has nothing to review', async () => {
  await renderReview([decidedMatch]);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
