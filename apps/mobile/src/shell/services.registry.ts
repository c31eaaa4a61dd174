// Each component exported here is mounted, above all screens, while a user is signed in.
export { ChallengePrefetch } from '@/features/chip';
export { KycFormPrefetch } from '@/features/kycForm';
export { QueueSync } from '@/features/sync';
export { ProfileRefresh } from '@/session/ProfileRefresh';
