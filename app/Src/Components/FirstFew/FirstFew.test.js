import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import FirstFew from './FirstFew';

test('twenty are drawn at first, and Show more brings the rest', () => {
  render(<FirstFew of={Array(25).fill()}>{({ length }) => <Text>{length}</Text>}</FirstFew>);
  expect(screen.getByText('20')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Show more'));
  expect(screen.getByText('25')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});
