import type { SmsProvider } from '@/api';

export const smsProviders = ['verimor', 'goldmesaj'] as const satisfies SmsProvider[];

export const smsProviderNames: Record<SmsProvider, string> = {
  verimor: 'Verimor',
  goldmesaj: 'GoldMesaj',
};
