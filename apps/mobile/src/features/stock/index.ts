export { ProductField } from './ProductField';
export { useProducts } from './queries';
export { puritySchema, quantitySchemas } from './schema';
export { useStockFormatter } from './useStockFormatter';
