export { EditAccountScreen as default } from '@/features/bank/accounts/AccountEditorScreen';
