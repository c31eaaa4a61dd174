export { LegalSettingsScreen as default } from '@/features/compliance/LegalSettingsScreen';
