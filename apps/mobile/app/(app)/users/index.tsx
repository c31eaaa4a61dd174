export { UserListScreen as default } from '@/features/team/UserListScreen';
