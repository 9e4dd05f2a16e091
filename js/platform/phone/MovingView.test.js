import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Animated} from 'react-native';
import {MovingView} from './MovingView';

const POSE = {x: 10, y: -20, rotation: -45, scale: 2, opacity: 0.5};

test('the view starts at initialPose', () => {
  render(<MovingView testID="view" initialPose={POSE} />);
  expect(screen.getByTestId('view')).toHaveStyle({
    opacity: 0.5,
    transform: [{translateX: 10}, {translateY: -20}, {rotate: '-45deg'}, {scale: 2}],
  });
});

test('setPose sets only the values that changed', () => {
  const ref = createRef();
  render(<MovingView ref={ref} initialPose={POSE} />);
  const setValue = jest.spyOn(Animated.Value.prototype, 'setValue');
  ref.current.setPose({...POSE, x: 11});
  expect(setValue.mock.calls).toEqual([[11]]);
});
