export { ResultScreen as default } from '@/features/sanctions/ResultScreen';
