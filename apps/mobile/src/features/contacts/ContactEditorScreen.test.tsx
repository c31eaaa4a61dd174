import { screen, waitFor } from '@testing-library/react-native';

import { buildContact, mockApi, renderScreen } from '@/testing';

import { EditContactScreen } from './ContactEditorScreen';
import { FOREIGN_TAX_ID } from './schema';

test('saves a foreign customer with their placeholder tax ID', async () => {
  const foreignContact = buildContact({ tax_id: FOREIGN_TAX_ID });
  mockApi('get', '/contacts/{id}', foreignContact);
  const requests = mockApi('put', '/contacts/{id}', foreignContact);
  const { user } = await renderScreen(<EditContactScreen />, { params: { id: foreignContact.id } });

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      name: foreignContact.name,
      tax_id: FOREIGN_TAX_ID,
      expected_version: 1,
    })
  );
});
