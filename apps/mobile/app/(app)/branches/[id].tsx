export { EditBranchScreen as default } from '@/features/team/BranchEditor';
