import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

test('Android Back closes a sheet and leaves its screen open', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({path: 'log'});
  await pressButton('Location: Choose');
  // BackHandler calls the latest listener first.
  await runAndFlush(addListener.mock.lastCall[1]);
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Log case']);
});
