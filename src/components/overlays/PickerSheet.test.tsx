import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { PickerSheet } from './PickerSheet';

const DISTRICTS = [
  'Akola',
  'Beed',
  'Dhule',
  'Jalna',
  'Latur',
  'Nagpur',
  'Nashik',
  'Pune',
];

function renderPicker() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  const options = DISTRICTS.map(label => ({
    value: label.toLowerCase(),
    label,
  }));
  renderComponent(
    <PickerSheet isVisible title="District" options={options} {...handlers} />,
  );
  return handlers;
}

it('reports the pressed option and closes', async () => {
  const { onSelect, onClose } = renderPicker();

  await userEvent.press(screen.getByRole('radio', { name: 'Pune' }));

  expect(onSelect).toHaveBeenCalledWith('pune');
  expect(onClose).toHaveBeenCalled();
});

it('filters options regardless of case and surrounding spaces', () => {
  renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search'), ' NAG ');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Nagpur');
});
