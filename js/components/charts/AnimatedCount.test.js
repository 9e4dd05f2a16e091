import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {LIGHT_THEME} from '../../theme/theme';
import {AnimatedCount} from './AnimatedCount';

const {Navigator, Screen} = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef();
const renderNothing = () => null;

function Counter({count, animationScale = 1}) {
  return (
    <ThemeProvider theme={{...LIGHT_THEME, animation: {scale: animationScale}}}>
      <NavigationContainer ref={navigationRef}>
        <Navigator tabBar={renderNothing} screenOptions={{headerShown: false}}>
          <Screen name="Count">
            {() => (
              <Text>
                <AnimatedCount count={count} />
              </Text>
            )}
          </Screen>
          <Screen name="Other">{renderNothing}</Screen>
        </Navigator>
      </NavigationContainer>
    </ThemeProvider>
  );
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const openScreen = (name) => act(async () => navigationRef.navigate(name));
const getCount = () => screen.getByText(/^\d+$/, {includeHiddenElements: true});

test('the first render shows the count', () => {
  render(<Counter count={100} />);
  expect(getCount()).toHaveTextContent('100');
});

test.each([
  [100, /^1[1-9]\d$/],
  [500, '200'],
])('%i ms after a change from 100 to 200, it shows %s', async (durationMs, expected) => {
  render(<Counter count={100} />);
  screen.rerender(<Counter count={200} />);
  await advanceTime(durationMs);
  expect(getCount()).toHaveTextContent(expected);
});

test('with reduced motion, a new count shows at once', () => {
  render(<Counter count={100} animationScale={0} />);
  screen.rerender(<Counter count={200} animationScale={0} />);
  expect(getCount()).toHaveTextContent('200');
});

describe('a change on a hidden screen', () => {
  beforeEach(async () => {
    render(<Counter count={100} />);
    await openScreen('Other');
    screen.rerender(<Counter count={200} />);
    await advanceTime(500);
  });

  test('does not animate', () => {
    expect(getCount()).toHaveTextContent('100');
  });

  test('animates when the screen is shown', async () => {
    await openScreen('Count');
    await advanceTime(500);
    expect(getCount()).toHaveTextContent('200');
  });
});
