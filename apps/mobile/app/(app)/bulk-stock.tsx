export { BulkStockScreen as default } from '@/features/stock/BulkStockScreen';
