// Each component exported here is mounted, above all screens, while a user is signed in.
export { AppSwitcherProtection } from '@/features/appLock';
export { ChallengePrefetch } from '@/features/chip';
export { IssuePromptHost } from '@/features/documents';
export { KycFormPrefetch } from '@/features/kycForm';
export { LiveUpdates } from '@/features/live';
export { QueueSync } from '@/features/sync';
export { ProfileRefresh } from '@/session/ProfileRefresh';
