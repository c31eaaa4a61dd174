export { NewUserScreen as default } from '@/features/team/NewUserScreen';
