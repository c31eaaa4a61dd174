export { AccountScreen as default } from '@/features/bank/accounts/AccountScreen';
