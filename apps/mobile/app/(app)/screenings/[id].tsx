export { MatchReviewScreen as default } from '@/features/sanctions/MatchReviewScreen';
