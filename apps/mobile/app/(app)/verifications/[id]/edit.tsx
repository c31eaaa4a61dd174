export { EditVerificationScreen as default } from '@/features/wizard/EditVerificationScreen';
