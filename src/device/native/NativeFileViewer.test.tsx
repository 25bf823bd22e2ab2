import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeFileViewer } from './NativeFileViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer(mimeType) {
  const onError = jest.fn();
  render(
    <NativeFileViewer
      uri="file:///a"
      mimeType={mimeType}
      accessibilityLabel="Ration card"
      onError={onError}
    />,
  );
  return onError;
}

test('reports a PDF that cannot be opened', () => {
  const onError = renderViewer('application/pdf');
  const error = new Error('Password required');

  fireEvent(screen.UNSAFE_getByType('Pdf'), 'error', error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('reports a JPEG that cannot be decoded', () => {
  const onError = renderViewer('image/jpeg');

  fireEvent(screen.getByRole('image', { name: 'Ration card' }), 'error', {
    nativeEvent: { error: 'unknown format' },
  });

  expect(onError).toHaveBeenCalledWith(
    new Error('image load failed: unknown format'),
  );
});
