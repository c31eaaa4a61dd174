import { screen } from '@testing-library/react-native';
import { z } from 'zod';

import { ApiError } from '@/api';
import { requiredSchema, useSchemaForm } from '@/forms';
import { advanceTime, buildContact, mockApi, renderScreen } from '@/testing';

import { ContactField } from './ContactField';

const contact = buildContact();

function BuyerForm() {
  const form = useSchemaForm(z.object({ contact_id: requiredSchema }), { contact_id: '' });
  return <ContactField control={form.control} name="contact_id" label="Buyer" />;
}

async function openPicker() {
  mockApi('get', '/contacts', { items: [contact], next_cursor: null });
  mockApi('get', '/contacts/{id}', contact);
  const { user } = await renderScreen(<BuyerForm />);
  await user.press(screen.getByRole('button', { name: 'Buyer' }));
  return user;
}

async function startContactFromSearch(search: string) {
  const user = await openPicker();
  await user.paste(screen.getByLabelText('Name, tax ID or phone'), search);
  await advanceTime(300);
  await user.press(screen.getByRole('button', { name: 'New contact' }));
  return user;
}

test('shows the selected contact', async () => {
  const user = await openPicker();

  await user.press(await screen.findByRole('radio', { name: /Ayşe Yıldırım/ }));

  expect(await screen.findByRole('button', { name: 'Buyer: Ayşe Yıldırım' })).toBeOnTheScreen();
});

test('creates and selects a contact from the searched name and a tax ID', async () => {
  const requests = mockApi('post', '/contacts', contact);
  const user = await startContactFromSearch('Ayşe Yıldırım');

  await user.paste(screen.getByLabelText('Tax ID'), '100 000 001 46');
  await user.press(screen.getByRole('button', { name: 'Save and select' }));

  expect(await screen.findByRole('button', { name: 'Buyer: Ayşe Yıldırım' })).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({ name: 'Ayşe Yıldırım', tax_id: '10000000146' });
});

test('rejects a tax ID with a wrong check digit', async () => {
  const user = await startContactFromSearch('12345678901');

  await user.press(screen.getByRole('button', { name: 'Save and select' }));

  expect(await screen.findByText(/fails the checksum/)).toBeOnTheScreen();
});

test('shows a duplicate tax ID under its field', async () => {
  mockApi(
    'post',
    '/contacts',
    new ApiError('validation_failed', { errors: [{ field: 'tax_id', code: 'duplicate' }] })
  );
  const user = await startContactFromSearch(contact.tax_id);

  await user.paste(screen.getByLabelText('Name'), 'Ayşe');
  await user.press(screen.getByRole('button', { name: 'Save and select' }));

  expect(await screen.findByText('Another record already has this value.')).toBeOnTheScreen();
});

test('keeps a half-typed contact when the sheet is closed and reopened', async () => {
  const user = await startContactFromSearch('');
  await user.paste(screen.getByLabelText('Name'), 'Derya');

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Buyer' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Derya');
});
