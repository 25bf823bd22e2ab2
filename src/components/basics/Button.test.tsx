import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { Button } from './Button';

it.each([
  ['calls onPress when idle', {}, 1],
  ['ignores a press when busy', { isBusy: true }, 0],
  ['ignores a press when disabled', { isDisabled: true }, 0],
])('%s', async (_title, props, expectedCallCount) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Pay" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
