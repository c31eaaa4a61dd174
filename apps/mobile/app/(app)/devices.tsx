export { DeviceListScreen as default } from '@/features/team/DeviceListScreen';
