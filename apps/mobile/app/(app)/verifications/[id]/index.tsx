export { VerificationDetailScreen as default } from '@/features/verifications/VerificationDetailScreen';
