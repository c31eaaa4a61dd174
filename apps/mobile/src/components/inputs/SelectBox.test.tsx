import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { SelectBox } from './SelectBox';

test('a disabled selection is not dimmed', async () => {
  await renderScreen(<SelectBox label="Branch" text="Kadıköy" onPress={jest.fn()} isDisabled />);

  expect(screen.getByRole('button', { disabled: true })).toHaveStyle({ opacity: 1 });
});
