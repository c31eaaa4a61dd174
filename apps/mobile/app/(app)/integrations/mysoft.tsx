export { MysoftAccountScreen as default } from '@/features/integrator/MysoftAccountScreen';
