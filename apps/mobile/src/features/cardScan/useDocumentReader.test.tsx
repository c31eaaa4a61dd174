import { MODEL_NAMES } from '@miyar/id-ocr';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing';

const createSession = jest.fn().mockResolvedValue({ release: jest.fn() });
const loadOnnxRuntime = jest.fn().mockResolvedValue({ createSession });

async function launchAndOpenWizard(isOnline: boolean) {
  const { pressButton } = await renderApp({ adapters: { loadOnnxRuntime }, isOnline });
  await pressButton('New verification');
  await screen.findByRole('button', { name: 'Photograph the card' });
  return { pressButton };
}

test('neither the launch nor the wizard loads the OCR', async () => {
  await launchAndOpenWizard(true);

  expect(loadOnnxRuntime).not.toHaveBeenCalled();
});

test('the first scan loads every model without a connection', async () => {
  const { pressButton } = await launchAndOpenWizard(false);

  await pressButton('Photograph the card');

  expect(createSession).toHaveBeenCalledTimes(MODEL_NAMES.length);
});
