import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { NewRuleScreen } from './RuleEditorScreen';

async function submitWithoutCondition() {
  const { user, pressButton } = await renderScreen(<NewRuleScreen />);
  await user.paste(screen.getByLabelText('Warning message'), 'Ask the manager.');
  await pressButton('Save');
  return user;
}

test('requires a condition', async () => {
  await submitWithoutCondition();

  expect(await screen.findByRole('alert')).toHaveTextContent(/a name, a tax ID or a match text/);
});

test.each([
  ['Match text', 'kapora'],
  ['Tax ID', '4540536920'],
])('clears the condition error when %s is filled', async (label, text) => {
  const user = await submitWithoutCondition();
  await screen.findByRole('alert');

  await user.paste(screen.getByLabelText(label), text);

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});
