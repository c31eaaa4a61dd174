export { BranchListScreen as default } from '@/features/team/BranchListScreen';
