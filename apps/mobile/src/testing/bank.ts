import type { BankAccount, BankMovement } from '@/api';

import { mainBranch } from './profiles';

export const bankAccount: BankAccount = {
  id: 'account-1',
  version: 1,
  branch_id: mainBranch.id,
  name: 'Ana hesap',
  iban: 'TR500006209999000000000003',
  bank: 'Garanti BBVA',
  holder_name: 'Örnek Kuyumculuk',
  qr_codes: [],
  balance: '1284350',
};

export const incomingPayment: BankMovement = {
  id: 'movement-1',
  account_id: bankAccount.id,
  branch_id: mainBranch.id,
  date: '2027-01-08',
  amount: '48000',
  description: 'GELEN FAST - IŞIL ÖRNEKOĞLU - kolye',
  counterparty_name: 'IŞIL ÖRNEKOĞLU',
  is_transfer: false,
  is_exempt: false,
  document_due_date: '2027-01-15',
  warnings: [],
};
