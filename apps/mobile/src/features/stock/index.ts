export { ProductField } from './ProductField';
export { ProductPickerSheet } from './ProductPickerSheet';
export { useProducts } from './queries';
export { puritySchema, quantitySchemas } from './schema';
export { useStockFormatter } from './useStockFormatter';
