import {render} from '@testing-library/react-native';
import {memoizeControl} from './memoizeControl';

/** Renders a memoized control with each of two sets of props. Returns the props of each actual render. */
function listRenderedProps(firstProps, secondProps) {
  const renderControl = jest.fn(() => null);
  const Control = memoizeControl(renderControl);
  render(<Control {...firstProps} />).rerender(<Control {...secondProps} />);
  return renderControl.mock.calls.map(([props]) => props);
}

test('a new press handler causes no render', () => {
  expect(listRenderedProps({onPress: jest.fn()}, {onPress: jest.fn()})).toHaveLength(1);
});

test('a press calls the latest handler', () => {
  const [{onPress}] = listRenderedProps({onPress: () => 'first'}, {onPress: () => 'second'});
  expect(onPress()).toBe('second');
});

test('a control whose handler is removed gets none', () => {
  expect(listRenderedProps({onPress: jest.fn()}, {}).at(-1).onPress).toBeUndefined();
});
