import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(DatePicker, overrides = {}) {
  const props = {
    value: '2022-02-01',
    language: 'en',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<DatePicker {...props} />);
  return props;
}

describe('AndroidDatePicker', () => {
  function getDialog() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test.each([0, 23])('confirms the local day at hour %i', hour => {
    const { onConfirm } = renderPicker(AndroidDatePicker);

    getDialog().onValueChange({}, new Date(2022, 1, 1, hour));

    expect(onConfirm).toHaveBeenCalledWith('2022-02-01');
  });

  test('opens on the maximum date when today is after it', () => {
    renderPicker(AndroidDatePicker, { value: null, maximumDate: '2008-05-31' });

    expect(getDialog().value).toEqual(new Date(2008, 4, 31, 12));
  });

  test('cancels when the dialog is dismissed', () => {
    const { onCancel } = renderPicker(AndroidDatePicker);

    getDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('IosDatePicker', () => {
  test('confirms the unchanged value as the same date', () => {
    const { onConfirm } = renderPicker(IosDatePicker);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith('2022-02-01');
  });

  test('confirms the date on the wheel', () => {
    const { onConfirm } = renderPicker(IosDatePicker);

    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      new Date(1990, 11, 31),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith('1990-12-31');
  });

  test('cancels with its Cancel button', () => {
    const { onCancel } = renderPicker(IosDatePicker);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
