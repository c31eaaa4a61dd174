import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { Button } from '@/components';
import { renderScreen } from '@/testing';

import { confirmRuleWarnings } from './confirmation';

const warning = { rule_id: 'rule-1', subject: 'Mert Şahinoğlu', warning: 'Ask the manager.' };
const error = new ApiError('rule_warning_unacknowledged', { params: { warnings: [warning] } });

async function startConfirmation() {
  const onResult = jest.fn();
  const { pressButton } = await renderScreen(
    <Button label="Issue" onPress={() => confirmRuleWarnings(error).then(onResult)} />
  );
  await pressButton('Issue');
  return { pressButton, onResult };
}

test('shows each warning with its subject', async () => {
  await startConfirmation();

  expect(await screen.findByText('Mert Şahinoğlu: Ask the manager.')).toBeOnTheScreen();
});

test.each([
  ['Continue', { acknowledged_rule_ids: ['rule-1'] }],
  ['Cancel', null],
])('after %s, resolves with %j', async (buttonName, expected) => {
  const { pressButton, onResult } = await startConfirmation();

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expected);
});
