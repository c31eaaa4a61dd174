import { router } from 'expo-router';

export function openSearchResult(id: string): void {
  router.navigate({ pathname: '/sanctions/queries/[id]', params: { id } });
}

/** Without `matchId`, opens the record's first undecided match. */
export function openMatchReview(verificationId: string, matchId?: string): void {
  router.navigate({ pathname: '/screenings/[id]', params: { id: verificationId, matchId } });
}
