export { VerificationListScreen as default } from '@/features/verifications/VerificationListScreen';
