export { EditProductScreen as default } from '@/features/stock/ProductEditorScreen';
