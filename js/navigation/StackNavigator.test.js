import {StackView} from '@react-navigation/stack';
import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions, Platform} from 'react-native';
import {setUpWideLayout} from '../../testing/layout';
import {renderApp} from '../../testing/renderApp';

/** Returns the options with which the stack presents the screen at `path`. */
async function renderScreenOptions(path) {
  await renderApp({path});
  const {state, descriptors} = screen.UNSAFE_getByType(StackView).props;
  return descriptors[state.routes.at(-1).key].options;
}

test('Log case slides up as a modal', async () => {
  expect(await renderScreenOptions('log')).toMatchObject({presentation: 'modal', animation: 'slide_from_bottom'});
});

test('Reduce Motion removes the transition and keeps swipe-back on iOS', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  expect(await renderScreenOptions('log')).toMatchObject({animation: 'none', gestureEnabled: Platform.OS === 'ios'});
});

describe('in a wide window', () => {
  setUpWideLayout();

  test('an iPad has swipe-back', async () => {
    expect((await renderScreenOptions('profile')).gestureEnabled).toBe(Platform.OS === 'ios');
  });

  test('a large phone in landscape keeps the tab bar', async () => {
    const size = {width: 915, height: 412, scale: 3, fontScale: 1};
    await act(async () => Dimensions.set({window: size, screen: size}));
    await renderApp();
    expect(screen.getByRole('tab', {name: 'Cases'})).toBeOnTheScreen();
  });
});
