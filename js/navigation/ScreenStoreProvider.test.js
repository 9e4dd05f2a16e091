import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {Provider, useSelector} from 'react-redux';
import {ScreenStoreProvider} from './ScreenStoreProvider';

const {Navigator, Screen} = createBottomTabNavigator();
const renderNothing = () => null;
const renderLayout = ({children}) => <ScreenStoreProvider>{children}</ScreenStoreProvider>;
const reduceCount = (count = 0, {type}) => (type === 'increment' ? count + 1 : count);

function Count({selectCount}) {
  return <Text>Count {useSelector(selectCount)}</Text>;
}

function renderCounter() {
  const store = configureStore({reducer: reduceCount});
  const navigationRef = createNavigationContainerRef();
  const selectCount = jest.fn(String);
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigationRef}>
        <Navigator tabBar={renderNothing} screenLayout={renderLayout} screenOptions={{headerShown: false}}>
          <Screen name="Count">{() => <Count selectCount={selectCount} />}</Screen>
          <Screen name="Other">{renderNothing}</Screen>
        </Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return {
    selectCount,
    incrementCount: () => act(async () => store.dispatch({type: 'increment'})),
    openScreen: (name) => act(async () => navigationRef.navigate(name)),
  };
}

test('the focused screen shows a store update', async () => {
  const {incrementCount} = renderCounter();
  await incrementCount();
  expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

test('a store update runs no selector of a hidden screen', async () => {
  const {selectCount, incrementCount, openScreen} = renderCounter();
  await openScreen('Other');
  selectCount.mockClear();
  await incrementCount();
  expect(selectCount).not.toHaveBeenCalled();
});

test('a screen that regains the focus shows the updates that it missed', async () => {
  const {incrementCount, openScreen} = renderCounter();
  await openScreen('Other');
  await incrementCount();
  await openScreen('Count');
  expect(screen.getByText('Count 1')).toBeOnTheScreen();
});
