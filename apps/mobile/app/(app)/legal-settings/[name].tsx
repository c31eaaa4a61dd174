export { LegalSettingEditorScreen as default } from '@/features/compliance/LegalSettingEditorScreen';
