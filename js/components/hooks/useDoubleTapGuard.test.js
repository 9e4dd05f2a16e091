import {renderHook} from '@testing-library/react-native';
import {useDoubleTapGuard} from './useDoubleTapGuard';

function renderControl() {
  const onPress = jest.fn();
  const {result} = renderHook(() => useDoubleTapGuard(onPress));
  return {onPress, pressControl: (nativeEvent) => result.current({nativeEvent})};
}

const FIRST_TAP = {pageX: 200, pageY: 800, timestamp: 1000};

// A press without a position ends the previous test's double tap.
beforeEach(() => renderControl().pressControl({}));

test.each([
  ['the second tap of a double tap', 0, {pageX: 205, pageY: 795, timestamp: 1200}],
  ['a later tap', 1, {...FIRST_TAP, timestamp: 1500}],
  ['a tap at another position', 1, {pageX: 200, pageY: 700, timestamp: 1200}],
  ['the second click of a double click', 0, {...FIRST_TAP, pointerType: 'mouse', detail: 2}],
  ['a separate click', 1, {...FIRST_TAP, pointerType: 'mouse', detail: 1}],
  ['a key press', 1, {...FIRST_TAP, detail: 0}],
])('on another control, %s calls onPress %i times', (_name, expected, secondTap) => {
  renderControl().pressControl(FIRST_TAP);
  const {onPress, pressControl} = renderControl();
  pressControl(secondTap);
  expect(onPress).toHaveBeenCalledTimes(expected);
});

test('two quick taps on one control both count', () => {
  const {onPress, pressControl} = renderControl();
  pressControl(FIRST_TAP);
  pressControl({...FIRST_TAP, timestamp: 1100});
  expect(onPress).toHaveBeenCalledTimes(2);
});
