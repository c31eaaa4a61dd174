export { NewVerificationScreen as default } from '@/features/wizard/NewVerificationScreen';
