export { NewBranchScreen as default } from '@/features/team/BranchEditor';
