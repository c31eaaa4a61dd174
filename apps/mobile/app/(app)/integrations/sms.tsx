export { SmsAccountScreen as default } from '@/features/integrations/SmsAccountScreen';
