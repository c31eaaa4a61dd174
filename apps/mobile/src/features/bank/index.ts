export { HomeAccounts } from './accounts/HomeAccounts';
export { useBankAttention } from './movements/useBankAttention';
