import { router } from 'expo-router';

import type { MissingItem } from '@/api';

export function openNewVerification(): void {
  router.navigate('/verifications/new');
}

export function openVerification(id: string): void {
  router.navigate({ pathname: '/verifications/[id]', params: { id } });
}

/** Opens the step that supplies `item`, or the review. */
export function openVerificationEditor(id: string, item?: MissingItem): void {
  router.navigate({ pathname: '/verifications/[id]/edit', params: { id, item } });
}
