import {fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {buildCase} from '../../../testing/fixtures';
import {pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

test('Android Back closes a sheet and leaves its screen open', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({path: 'log'});
  await pressButton('Location: Choose');
  // BackHandler calls the latest listener first.
  await runAndFlush(addListener.mock.lastCall[1]);
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Log case']);
});

test('a sheet that renders again keeps its position among the Back listeners', async () => {
  await renderApp({path: 'cases', records: {cases: [buildCase()]}});
  await pressButton('Role filter: All');
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  await runAndFlush(() =>
    fireEvent.changeText(screen.getByLabelText('Search cases', {includeHiddenElements: true}), 'r'),
  );
  expect(addListener).not.toHaveBeenCalled();
});
