import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '@/testing';

import { Input } from './Input';

function WeightInput() {
  const [text, setText] = useState('');
  return <Input label="Weight" inputMode="decimal" value={text} onChangeText={setText} />;
}

test.each([
  ['tr', '1.754', '1,754'],
  ['en', '1,754', '1.754'],
] as const)('in %s, typing %s on the decimal pad gives %s', async (language, keys, expected) => {
  const { user } = await renderScreen(<WeightInput />, { language });

  await user.type(screen.getByLabelText('Weight'), keys);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(expected);
});

test('a pasted number keeps its separators', async () => {
  const { user } = await renderScreen(<WeightInput />, { language: 'tr' });

  await user.paste(screen.getByLabelText('Weight'), '2.000');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('2.000');
});

test('the button above the number pad is translated', async () => {
  await renderScreen(<WeightInput />, { language: 'tr' });

  expect(screen.getByLabelText('Weight')).toHaveProp('inputAccessoryViewButtonLabel', 'İleri');
});
