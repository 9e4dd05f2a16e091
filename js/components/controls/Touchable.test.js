import {fireEvent, render, screen} from '@testing-library/react-native';
import {Touchable} from './Touchable';

test('a surface without a handler is disabled', () => {
  render(<Touchable label="Row" />);
  expect(screen.getByRole('button', {name: 'Row'})).toBeDisabled();
});

test('a surface with only a long-press handler receives the long press', () => {
  const onLongPress = jest.fn();
  render(<Touchable label="Row" onLongPress={onLongPress} />);
  fireEvent(screen.getByRole('button', {name: 'Row', disabled: false}), 'longPress');
  expect(onLongPress).toHaveBeenCalledTimes(1);
});
