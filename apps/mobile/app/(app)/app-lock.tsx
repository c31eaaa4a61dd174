export { AppLockSettingsScreen as default } from '@/features/appLock/AppLockSettingsScreen';
