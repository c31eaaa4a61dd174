export { AccountEditorScreen as default } from '@/features/bank/accounts/AccountEditorScreen';
