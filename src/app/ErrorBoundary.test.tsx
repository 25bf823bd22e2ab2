import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/support/renderComponent';
import { Text } from '../components';
import { ErrorBoundary } from './ErrorBoundary';

const ERROR = new Error('render failed');
let isBroken, recordedErrors;

function Child() {
  if (isBroken) {
    throw ERROR;
  }
  return <Text>Home</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  recordedErrors = [];
  renderComponent(
    <ErrorBoundary
      crashReporter={{ record: error => recordedErrors.push(error) }}
    >
      <Child />
    </ErrorBoundary>,
  );
});
afterEach(() => jest.restoreAllMocks());

it('records a render error', () => {
  expect(recordedErrors).toEqual([ERROR]);
});

it('renders the app again on recovery', () => {
  isBroken = false;
  fireEvent.press(
    screen.getByRole('button', { name: 'Go to the home screen' }),
  );
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
