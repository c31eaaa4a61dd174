import { screen, waitFor } from '@testing-library/react-native';

import { buildProduct, mockApi, renderScreen } from '@/testing';

import { EditProductScreen, NewProductScreen } from './ProductEditorScreen';

test('creates a product with the purity of a karat', async () => {
  const requests = mockApi('post', '/products', buildProduct());
  const { user } = await renderScreen(<NewProductScreen />);

  await user.paste(screen.getByLabelText('Name'), '14 ayar kolye');
  await user.press(screen.getByRole('radio', { name: '14k' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      name: '14 ayar kolye',
      unit: 'gram',
      purity: '0.585',
    })
  );
});

test('requires the weight of a product that is counted by the piece', async () => {
  const { user } = await renderScreen(<NewProductScreen />);
  await user.paste(screen.getByLabelText('Name'), 'Reşat altın');
  await user.press(screen.getByRole('radio', { name: '22k' }));

  await user.press(screen.getByRole('radio', { name: 'Piece' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('keeps the decimals of an unchanged coin in Turkish', async () => {
  const coin = buildProduct({ unit: 'piece', unit_grams: '1.754', purity: '0.9166' });
  mockApi('get', '/products', { items: [coin] });
  const requests = mockApi('put', '/products/{id}', coin);
  const { user } = await renderScreen(<EditProductScreen />, {
    params: { id: coin.id },
    language: 'tr',
  });

  await user.press(await screen.findByRole('button', { name: 'Kaydet' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      unit_grams: '1.754',
      purity: '0.9166',
      expected_version: 1,
    })
  );
});

test('reports a product that is not in the catalogue', async () => {
  mockApi('get', '/products', { items: [] });

  await renderScreen(<EditProductScreen />, { params: { id: 'missing' } });

  expect(await screen.findByText(/This record was not found/)).toBeOnTheScreen();
});
