export { StatementImportScreen as default } from '@/features/bank/accounts/StatementImportScreen';
