import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { Text } from '../basics/Text';
import { List } from './List';

function renderList(props) {
  renderComponent(
    <List
      getKey={item => item}
      renderItem={item => <Text>{item}</Text>}
      empty={<Text>No services</Text>}
      {...props}
    />,
  );
}

it('shows a skeleton before the first page arrives', () => {
  renderList({ items: undefined });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('shows the empty state for a loaded list with no items', () => {
  renderList({ items: [] });

  expect(screen.getByText('No services')).toBeOnTheScreen();
});

it('shows a failed request as an error instead of the empty state', () => {
  renderList({ items: [], errorMessage: 'No connection' });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No services')).not.toBeOnTheScreen();
});

it('keeps its items when a refresh fails', () => {
  renderList({ items: ['Birth'], errorMessage: 'No connection' });

  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByText('Birth')).toBeOnTheScreen();
});

it('titles each section once', () => {
  renderList({
    items: ['Death', 'Domicile', 'Income'],
    getSectionTitle: item => item[0],
  });

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual(['D', 'I']);
});
