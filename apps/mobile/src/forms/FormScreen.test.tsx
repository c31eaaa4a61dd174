import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { z } from 'zod';

import { ApiError } from '@/api';
import { advanceTime, renderScreen } from '@/testing';

import { FormScreen } from './FormScreen';
import { gramsSchema } from './schemas';
import { DecimalField } from './textFields';
import { useSchemaForm } from './useSchemaForm';

const schema = z.object({ grams: gramsSchema });

type SaveRecord = (output: z.output<typeof schema>) => Promise<void>;

function Editor({ saveRecord }: { readonly saveRecord: SaveRecord }) {
  const form = useSchemaForm(schema, { grams: '' });
  return (
    <FormScreen
      title="Editor"
      form={form}
      onSubmit={async (output, leaveScreen) => {
        await saveRecord(output);
        leaveScreen();
      }}>
      <DecimalField control={form.control} name="grams" label="Grams" />
    </FormScreen>
  );
}

async function renderEditor(text: string, saveRecord: SaveRecord = () => Promise.resolve()) {
  const { user, pressButton, getUrl } = await renderScreen(<Editor saveRecord={saveRecord} />);
  await user.paste(screen.getByLabelText('Grams'), text);

  return { getUrl, pressButton };
}

test('submits the parsed values', async () => {
  const saveRecord = jest.fn(() => Promise.resolve());
  const { pressButton } = await renderEditor('12,5', saveRecord);

  await pressButton('Save');

  expect(saveRecord).toHaveBeenCalledWith({ grams: '12.5' });
});

test('shows how an ambiguous number was read when the field is left', async () => {
  await renderEditor('2,000');

  expect(screen.getByLabelText('Grams')).toHaveDisplayValue('2,000.00');
});

test('leaves without a question after saving', async () => {
  const { pressButton, getUrl } = await renderEditor('1');

  await pressButton('Save');

  await waitFor(() => expect(getUrl()).toBe('/'));
});

test('ignores a second press while saving', async () => {
  const saveRecord = jest.fn(() => new Promise<void>(jest.fn()));
  const { pressButton } = await renderEditor('1', saveRecord);

  await pressButton('Save');
  await pressButton('Save');

  expect(saveRecord).toHaveBeenCalledTimes(1);
});

test('ignores a second press that arrives before the next render', async () => {
  const saveRecord = jest.fn(() => new Promise<void>(jest.fn()));
  await renderEditor('1', saveRecord);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(saveRecord).toHaveBeenCalledTimes(1);
});

test('a save that finishes after its screen was closed does not navigate', async () => {
  const saveDurationMs = 20_000;
  const { pressButton, getUrl } = await renderEditor(
    '1',
    () => new Promise((resolve) => setTimeout(resolve, saveDurationMs))
  );
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');
  act(() => router.push('/contacts'));

  await advanceTime(saveDurationMs);

  expect(getUrl()).toBe('/contacts');
});

test.each([
  ['grams', 'This value is too large.'],
  ['field_not_on_the_form', 'Some details are not valid. Check them and try again.'],
])('shows a server error for %s as "%s"', async (field, expected) => {
  const error = new ApiError('validation_failed', { errors: [{ field, code: 'too_large' }] });
  const { pressButton } = await renderEditor('1', () => Promise.reject(error));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('keeps typed text after a failed save', async () => {
  const { pressButton } = await renderEditor('7.25', () =>
    Promise.reject(new ApiError('network_error'))
  );

  await pressButton('Save');
  await screen.findByRole('alert');

  expect(screen.getByLabelText('Grams')).toHaveDisplayValue('7.25');
});

test('leaves an unchanged form without a question', async () => {
  const { pressButton, getUrl } = await renderEditor('');

  await pressButton('Back');

  expect(getUrl()).toBe('/');
});

test.each([
  ['Keep editing', '/subject'],
  ['Discard', '/'],
])('answering "%s" on leaving a changed form ends at %s', async (answer, expectedUrl) => {
  const { pressButton, getUrl } = await renderEditor('1');

  await pressButton('Back');
  await pressButton(answer);

  expect(getUrl()).toBe(expectedUrl);
});
