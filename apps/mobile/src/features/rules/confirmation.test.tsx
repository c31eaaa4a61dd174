import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { Button } from '@/components';
import { mockApi, renderScreen } from '@/testing';

import { confirmRuleWarnings } from './confirmation';

const warning = { rule_id: 'rule-1', subject: 'Mert Şahinoğlu', warning: 'Ask the manager.' };

async function startConfirmation() {
  const onResult = jest.fn();
  const { user } = await renderScreen(
    <Button
      label="Issue"
      onPress={() => confirmRuleWarnings([{ contact_id: 'contact-1' }]).then(onResult)}
    />
  );
  await user.press(screen.getByRole('button', { name: 'Issue' }));
  return { user, onResult };
}

it('resolves without a dialog when no rule applies', async () => {
  mockApi('post', '/rules/match', { items: [] });

  const { onResult } = await startConfirmation();

  await waitFor(() => expect(onResult).toHaveBeenCalledWith([]));
});

it.each([
  ['Continue', ['rule-1']],
  ['Cancel', null],
])('after %s, resolves with %j', async (buttonName, expected) => {
  mockApi('post', '/rules/match', { items: [warning] });
  const { user, onResult } = await startConfirmation();
  await screen.findByText('Mert Şahinoğlu: Ask the manager.');

  await user.press(screen.getByRole('button', { name: buttonName }));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expected));
});

it('does not resolve when the rules cannot be checked', async () => {
  mockApi('post', '/rules/match', new ApiError('network_error'));

  const { onResult } = await startConfirmation();

  await screen.findByText(/Could not reach the server/);
  expect(onResult).not.toHaveBeenCalled();
});
