import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { ConfirmDialog } from './ConfirmDialog';

it.each([
  ['can be cancelled when idle', false, 1],
  ['cannot be cancelled while its action runs', true, 0],
])('%s', async (_title, isBusy, expectedCallCount) => {
  const onCancel = jest.fn();
  renderComponent(
    <ConfirmDialog
      isVisible
      isBusy={isBusy}
      title="Delete this draft?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
});
