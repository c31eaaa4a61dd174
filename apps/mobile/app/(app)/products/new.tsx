export { NewProductScreen as default } from '@/features/stock/ProductEditorScreen';
