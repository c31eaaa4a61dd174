export { AccountListScreen as default } from '@/features/bank/accounts/AccountListScreen';
