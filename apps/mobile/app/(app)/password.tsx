export { PasswordScreen as default } from '@/features/profile/PasswordScreen';
