import { screen } from '@testing-library/react-native';

import { buildProduct, mockApi, renderScreen } from '@/testing';

import { ProductsScreen } from './ProductsScreen';

test('totals the pure weight of each metal over grams and pieces', async () => {
  mockApi('get', '/products', {
    items: [
      buildProduct({ id: 'bracelet', stock: '100', purity: '0.916' }),
      buildProduct({ id: 'bar', stock: '2', unit: 'piece', unit_grams: '10', purity: '0.995' }),
      buildProduct({ id: 'chain', stock: '40', metal: 'silver', purity: '0.925' }),
    ],
  });

  await renderScreen(<ProductsScreen />);

  expect(await screen.findByText('111.50 g')).toBeOnTheScreen();
  expect(screen.getByText('Pure silver 37.00 g')).toBeOnTheScreen();
});
