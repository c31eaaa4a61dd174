export { EditUserScreen as default } from '@/features/team/EditUserScreen';
